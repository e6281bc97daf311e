import { statfsSync } from 'node:fs';
import type { Settings } from '../config/settings';

/** The embedded database stops dead on a full disk, so it takes no new records below this. */
export const DATABASE_FLOOR_BYTES = 96 * 1024 * 1024;

export const freeBytes = (folder: string) => {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
};

export const databaseDiskIsFull = ({ databaseUrl, dataDir }: Settings) =>
  !databaseUrl && freeBytes(dataDir) < DATABASE_FLOOR_BYTES;
