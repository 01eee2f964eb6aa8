import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { TextStore } from '../session/appServices';

export const preferences: TextStore = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => (value === null ? Storage.removeItemSync(key) : Storage.setItemSync(key, value)),
};

// iOS launches the app to finish an upload even while the phone is locked, when reading would otherwise throw.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: TextStore = {
  get: (key) => SecureStore.getItem(key),
  set(key, value) {
    if (value !== null) SecureStore.setItem(key, value, KEYCHAIN);
    // A failed delete does no harm: without the stored profile, a leftover token signs no one in.
    else SecureStore.deleteItemAsync(key).catch(() => undefined);
  },
};
