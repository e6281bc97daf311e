import { open } from 'node:fs/promises';

/** Makes a folder's list of names survive a power cut. Windows has no such call. */
export const syncFolder = async (path: string) => {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
};
