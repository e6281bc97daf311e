import type { Keychain } from '../ports';
import { workStore } from './workStore';

const KEY = 'signIn';

export const keychain: Keychain = {
  read: () => workStore.read(KEY),
  write: (value) => workStore.write(KEY, value),
  clear: () => workStore.remove(KEY),
};
