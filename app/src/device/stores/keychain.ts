import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../ports';

const KEY = 'signIn';
// Readable by the background task on a locked phone, and never part of a backup.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychain: Keychain = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
