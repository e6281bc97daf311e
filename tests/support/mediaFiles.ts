import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';

/** Every file under a data folder's `photos` and `staging`. */
export const mediaFiles = async (dataDir: string): Promise<string[]> => {
  const walk = async (folder: string): Promise<string[]> => {
    const entries = await readdir(folder, { withFileTypes: true }).catch(
      () => [],
    );
    const found = entries.map((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? walk(path) : [relative(dataDir, path)];
    });
    return (await Promise.all(found)).flat();
  };
  const folders = ['photos', 'staging'].map((name) => join(dataDir, name));
  return (await Promise.all(folders.map(walk))).flat().sort();
};
