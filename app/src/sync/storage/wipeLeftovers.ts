import type { TextStore } from '../../device/ports';
import { userKey, type Install } from './Install';

const removeKeys = async (store: TextStore, prefix: string) => {
  for (const [key] of await store.readAll(prefix)) await store.remove(key);
};

/**
 * With no one signed in, removes the cached records and all that deleted
 * accounts left. Other unsent work stays, under its user's id.
 */
export const wipeLeftovers = async (install: Install) => {
  const { work, cache, files } = install.device;
  await Promise.all([install.work.settled(), install.cache.settled()]);
  await removeKeys(cache, '');
  for (const userId of install.record.deletedUserIds) {
    await removeKeys(work, userKey(userId));
    for (const folder of ['pending', 'saved'] as const) {
      for (const file of await files.list(folder, userId))
        await files.remove(file);
    }
  }
  await install.update({ deletedUserIds: [] });
};
