import '@/dev/browser/preview.css';

import axios from 'axios';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { Root } from '@/app/root';
import { DayPickerContext } from '@/components/ui/day-picker';
import { API_URL, PROVIDERS_URL } from '@/dev/addresses';
import { DevPage, HomeScreenPage, WorkbenchPage } from '@/dev/browser/dev-pages';
import { FakeDayPicker } from '@/dev/browser/fake-day-picker';
import { createFakeImageCache } from '@/dev/browser/fake-image-cache';
import { createFakeQrScanner } from '@/dev/browser/fake-qr-scanner';
import { createFakeFileStorage, createFakeSecureStorage } from '@/dev/browser/fake-storage';
import { ignoreNativeDriverWarning } from '@/dev/browser/ignore-native-driver-warning';
import { createDevEndpoints } from '@/dev/endpoints';
import { createFakeBilling } from '@/dev/fake-billing';
import { GalleryScreen } from '@/dev/gallery/gallery-screen';
import { createFakeHomeScreen } from '@/dev/home-screen/fake-home-screen';
import { EXAMPLE_LEGAL_URLS } from '@/dev/legal-urls';
import { addSampleConnection } from '@/dev/sample-accounts/sample-connection';
import { createDeviceLocale } from '@/locales/device-locale';
import type { AppServices } from '@/services/app-services';
import { createWidgetServices } from '@/services/create-widget-services';

const MIN_WORKBENCH_WIDTH = 860;

function createBrowserServices(): AppServices {
  const http = axios.create({ adapter: 'fetch' });
  const fileStorage = createFakeFileStorage();
  const returnUrl = `${location.origin}/oauth.html`;
  const hourFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const { hour12 } = hourFormat.resolvedOptions();
  return {
    ...createWidgetServices({
      http,
      endpoints: createDevEndpoints({ apiUrl: API_URL, providersUrl: PROVIDERS_URL, returnUrl }),
      secureStorage: addSampleConnection(createFakeSecureStorage(), http),
      fileStorage,
      imageCache: createFakeImageCache(),
      clock: {
        getNow: () => new Date(),
        sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
      },
      locale: createDeviceLocale({ ...getLocales()[0], uses24hourClock: !hour12 }),
    }),
    billing: createFakeBilling(fileStorage),
    homeScreen: createFakeHomeScreen(fileStorage),
    qrScanner: createFakeQrScanner(fileStorage),
    crashReporter: { reportError: console.error },
    legalUrls: EXAMPLE_LEGAL_URLS,
  };
}

function selectDevPage(services: AppServices): ReactNode {
  if (location.pathname === '/gallery') {
    return <GalleryScreen />;
  }
  if (location.pathname === '/home-screen') {
    return <HomeScreenPage services={services} />;
  }
  return window.innerWidth >= MIN_WORKBENCH_WIDTH ? <WorkbenchPage services={services} /> : null;
}

export function startBrowserPreview(): void {
  ignoreNativeDriverWarning();
  const services = createBrowserServices();
  const devPage = selectDevPage(services);
  registerRootComponent(() =>
    devPage === null ? (
      <DayPickerContext value={{ Picker: FakeDayPicker }}>
        <Root services={services} />
      </DayPickerContext>
    ) : (
      <DevPage>{devPage}</DevPage>
    ),
  );
}
