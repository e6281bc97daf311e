import { del, get, set } from 'idb-keyval';
import type { TextStore } from '../ports';
import { openBrowserTable } from './openBrowserTable';

const { table, startingWith } = openBrowserTable<string>('records');

export const cacheStore: TextStore = {
  read: async (key) => (await get<string>(key, table)) ?? null,
  readAll: startingWith,
  write: (key, value) => set(key, value, table),
  remove: (key) => del(key, table),
};
