import '@/test/support/mock-file-system';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createDeviceServices } from '@/app/create-device-services';
import { registerApp } from '@/app/register-app';
import { createEndpoints } from '@/config/endpoints';
import { EXAMPLE_LEGAL_URLS } from '@/dev/legal-urls';

jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));

test('starts at Welcome on the device services', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const endpoints = createEndpoints({ apiUrl: 'https://api.test' });
  registerApp(createDeviceServices(endpoints, EXAMPLE_LEGAL_URLS));
  const App = registerComponent.mock.calls[0][1]();

  render(<App />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
