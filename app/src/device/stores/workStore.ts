import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from '../ports';

export const workStore: TextStore = {
  read: (key) => AsyncStorage.getItem(key),
  async readAll(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(keyPrefix),
    );
    if (keys.length === 0) return [];
    return (await AsyncStorage.multiGet(keys)).flatMap(([key, value]) =>
      value === null ? [] : [[key, value]],
    );
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
