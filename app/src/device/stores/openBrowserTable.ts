import { createStore, promisifyRequest } from 'idb-keyval';

/** An IndexedDB table for idb-keyval, with a read by key prefix added. */
export const openBrowserTable = <Value>(name: string) => {
  const table = createStore(`work-photos-${name}`, name);
  const startingWith = (prefix: string) =>
    table('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<Value[]>(store.getAll(range)),
      ]);
      return values.map((value, index): [string, Value] => [
        String(keys[index]),
        value,
      ]);
    });
  return { table, startingWith };
};
