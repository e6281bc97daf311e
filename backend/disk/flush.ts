import fs from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

const canFlushFolders = process.platform !== 'win32';

/** Makes a folder's list of names survive a power cut. */
export const flushFolder = async (path: string) => {
  if (!canFlushFolders) return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
};

/** For a file or a folder. It blocks, as the embedded database's file system must. */
export const flushPathSync = (path: string) => {
  const isFolder = fs.statSync(path).isDirectory();
  if (isFolder && !canFlushFolders) return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
};

export const flushTreeSync = (folder: string) => {
  const names = fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const name of [...names, '.']) flushPathSync(join(folder, name));
};
