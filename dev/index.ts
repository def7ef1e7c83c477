import { Platform } from 'react-native';

import { createDeviceServices } from '@/app/create-device-services';
import { registerApp } from '@/app/register-app';
import { API_URL, PROVIDERS_URL } from '@/dev/addresses';
import { startBrowserPreview } from '@/dev/browser/start-browser-preview';
import { createDevEndpoints } from '@/dev/endpoints';
import { createFakeBilling } from '@/dev/fake-billing';
import { EXAMPLE_LEGAL_URLS } from '@/dev/legal-urls';

if (Platform.OS === 'web') {
  startBrowserPreview();
} else {
  const services = createDeviceServices(
    createDevEndpoints({
      apiUrl: API_URL,
      providersUrl: PROVIDERS_URL,
      returnUrl: 'pinrow://oauth',
    }),
    EXAMPLE_LEGAL_URLS,
  );
  registerApp({ ...services, billing: createFakeBilling(services.fileStorage) });
}
