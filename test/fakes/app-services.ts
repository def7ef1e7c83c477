import { createFakeBilling } from '@/dev/fake-billing';
import { EXAMPLE_LEGAL_URLS } from '@/dev/legal-urls';
import type { AppServices } from '@/services/app-services';
import { createWidgetServices } from '@/services/create-widget-services';
import { createFakePlatformServices } from '@/test/fakes/platform-services';

export function createFakeAppServices(overrides: Partial<AppServices> = {}): AppServices {
  const platform = { ...createFakePlatformServices(), ...overrides };
  return {
    ...createWidgetServices(platform),
    billing: createFakeBilling(platform.fileStorage),
    homeScreen: {
      redrawWidgets: jest.fn(async () => undefined),
      requestPlacement: jest.fn(async () => true),
    },
    qrScanner: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: jest.fn(async () => undefined),
      Viewfinder: () => null,
    },
    crashReporter: { reportError: jest.fn() },
    legalUrls: EXAMPLE_LEGAL_URLS,
    ...overrides,
  };
}
