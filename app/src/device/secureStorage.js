import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, since a reminder's "Taken" is logged from there. Never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets (under 2 kB) in the keychain or keystore. */
export const secureStorage = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
