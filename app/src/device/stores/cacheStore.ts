import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, listIfPresent } from '../files/ifPresent';
import type { TextStore } from '../ports';

// Neither writing a file nor moving one over another is a single step, so a
// value is written as a draft, renamed to `next` when whole, and then replaces `value`.
type Stage = 'draft' | 'next' | 'value';

const folder = () => new Directory(Paths.document, 'records');

const nameOf = (key: string) =>
  key.replace(/[^a-z0-9-]/g, (unit) => `_${unit.charCodeAt(0)}_`);
const keyOf = (name: string) =>
  name.replace(/_(\d+)_/g, (_, code) => String.fromCharCode(Number(code)));

const fileOf = (key: string, stage: Stage) =>
  new File(folder(), `${nameOf(key)}.${stage}`);

/** Completes a write that a kill cut short. */
const settle = (key: string) => {
  deleteIfPresent(fileOf(key, 'draft'));
  const next = fileOf(key, 'next');
  if (next.exists) next.moveSync(fileOf(key, 'value'), { overwrite: true });
};

const read = async (key: string) => {
  settle(key);
  const file = fileOf(key, 'value');
  return file.exists ? file.textSync() : null;
};

/** One file a key, because Android's AsyncStorage cannot read back a value over 2 MB. */
export const cacheStore: TextStore = {
  read,
  async readAll(keyPrefix) {
    const keys = listIfPresent(folder())
      .map(({ name }) => keyOf(name.replace(/\.\w+$/, '')))
      .filter((key) => key.startsWith(keyPrefix));
    const entries: [string, string][] = [];
    for (const key of new Set(keys)) {
      const value = await read(key);
      if (value !== null) entries.push([key, value]);
    }
    return entries;
  },
  async write(key, value) {
    folder().create({ idempotent: true });
    settle(key);
    const draft = fileOf(key, 'draft');
    draft.write(value);
    draft.moveSync(fileOf(key, 'next'));
    settle(key);
  },
  async remove(key) {
    settle(key);
    deleteIfPresent(fileOf(key, 'value'));
  },
};
