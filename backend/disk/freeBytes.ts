import { statfs } from 'node:fs/promises';
import type { Settings } from '../config/settings';

/** The embedded database stops dead on a full disk, so it takes no new records below this. */
export const DATABASE_FLOOR_BYTES = 96 * 1024 * 1024;

export const freeBytes = async (folder: string) => {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
};

export const databaseDiskIsFull = async ({ databaseUrl, dataDir }: Settings) =>
  !databaseUrl && (await freeBytes(dataDir)) < DATABASE_FLOOR_BYTES;
