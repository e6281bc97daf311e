import fs from 'node:fs';
import { join } from 'node:path';

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export const syncPath = (path: string) => {
  const isFolder = fs.statSync(path).isDirectory();
  // Windows cannot flush a folder.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
};

export const syncTree = (folder: string) => {
  const names = fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const name of [...names, '.']) syncPath(join(folder, name));
};
