import * as SecureStore from 'expo-secure-store';

import { APP_GROUP_ID } from '@/constants/native';
import type { SecureStorage } from '@/services/widget-services';

/** Lets the iOS extension read tokens while the phone is locked. `Keychain.swift` must agree. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  accessGroup: APP_GROUP_ID,
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
