import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { builtFolder } from '../../config/builtFolder';
import { flushPathSync, flushTreeSync } from '../../disk/flush';

/** The build makes it, because PostgreSQL's own set-up takes 1 GB of memory. */
export const emptyDatabaseArchive = join(builtFolder, 'database/empty.tar.gz');

/** A first start that is cut short leaves no half-made database in place. */
export const createDatabaseFolder = async (folder: string) => {
  const { extract } = await import('tar');
  const draft = `${folder}.new`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { mode: 0o700 });
  await extract({
    file: emptyDatabaseArchive,
    cwd: draft,
    // Its paths begin with a slash.
    strip: 1,
    strict: true,
  });
  flushTreeSync(draft);
  await rename(draft, folder);
  flushPathSync(dirname(folder));
};
