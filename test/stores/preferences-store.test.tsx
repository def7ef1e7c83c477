import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePreferencesStore } from '@/stores/preferences-store';

test.each([
  [
    { appearance: 'dark', language: 'en' },
    { appearance: 'dark', language: 'en' },
  ],
  [
    { appearance: 'sepia', language: 7 },
    { appearance: 'system', language: 'system' },
  ],
  [null, { appearance: 'system', language: 'system' }],
])('loads the stored state %j as %j', async (state, expectedState) => {
  await AsyncStorage.setItem('preferences', JSON.stringify({ state, version: 0 }));

  await usePreferencesStore.persist.rehydrate();

  expect(usePreferencesStore.getState()).toEqual(expectedState);
});
