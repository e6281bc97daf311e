import { statfsSync } from 'node:fs';

/** The embedded database stops dead on a full disk, so it takes no new records below this. */
export const DATABASE_FLOOR_BYTES = 96 * 1024 * 1024;

export const freeBytes = (folder: string) => {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
};
