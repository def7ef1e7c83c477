import axios from 'axios';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { cameraQrScanner } from '@/components/camera/camera-qr-scanner';
import { getBuildSettings } from '@/config/build-settings';
import { createDeviceLocale } from '@/locales/device-locale';
import type { AppServices, LegalUrls } from '@/services/app-services';
import { createWidgetServices } from '@/services/create-widget-services';
import { billingWithoutStore } from '@/services/device/billing';
import { createCrashlyticsReporter, disabledCrashReporter } from '@/services/device/crash-reporter';
import { createFileStorage } from '@/services/device/file-storage';
import { createImageCache } from '@/services/device/image-cache';
import { createIosHomeScreen } from '@/services/device/ios-home-screen';
import { secureStorage } from '@/services/device/secure-storage';
import { systemClock } from '@/services/device/system-clock';
import type { Endpoints } from '@/services/widget-services';
import { createAndroidHomeScreen } from '@/widgets/android/home-screen';

export function createDeviceServices(endpoints: Endpoints, legalUrls: LegalUrls): AppServices {
  const widgetServices = createWidgetServices({
    http: axios.create(),
    endpoints,
    secureStorage,
    fileStorage: createFileStorage(),
    imageCache: createImageCache(),
    clock: systemClock,
    locale: createDeviceLocale({ ...getLocales()[0], ...getCalendars()[0] }),
  });
  const createHomeScreen = Platform.OS === 'ios' ? createIosHomeScreen : createAndroidHomeScreen;
  return {
    ...widgetServices,
    billing: billingWithoutStore,
    homeScreen: createHomeScreen(widgetServices),
    qrScanner: cameraQrScanner,
    crashReporter: getBuildSettings().isFirebaseConfigured
      ? createCrashlyticsReporter()
      : disabledCrashReporter,
    legalUrls,
  };
}
