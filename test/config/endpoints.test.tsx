import { Platform } from 'react-native';

import { createEndpoints } from '@/config/endpoints';

const apiUrl = 'https://api.example.com';

test('names the missing variable when the build has no API URL', () => {
  expect(() => createEndpoints({})).toThrow('EXPO_PUBLIC_API_URL');
});

test("ignores the API URL's trailing slash in Airtable's redirect URI", () => {
  const { airtable } = createEndpoints({ apiUrl: `${apiUrl}/` });

  expect(airtable.redirectUri).toBe('https://api.example.com/oauth/airtable/callback');
});

test("uses the platform's Google client", () => {
  const settings = { apiUrl, googleIosClientId: 'ios', googleAndroidClientId: 'android' };

  expect(createEndpoints(settings).gsheets.clientId).toBe(Platform.OS);
});

test('treats an empty client id as not configured', () => {
  expect(createEndpoints({ apiUrl, microsoftClientId: '' }).excel.clientId).toBeNull();
});
