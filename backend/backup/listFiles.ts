import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessMissing } from '../disk/unlessMissing';

/** The files under one folder of a root, as paths from that root. None if it is missing. */
export const listFiles = async (
  root: string,
  folder: string,
  found: string[] = [],
) => {
  const entries = readdir(join(root, folder), { withFileTypes: true });
  for (const entry of (await entries.catch(unlessMissing)) ?? []) {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) await listFiles(root, path, found);
    else found.push(path);
  }
  return found;
};
