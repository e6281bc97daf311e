import { mkdir, readdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { INSTALL_FILE, requireInstallFile } from '../boot/installFile';
import { createLog } from '../boot/log';
import { openStorage } from '../boot/openStorage';
import { prepareInstall } from '../boot/prepareInstall';
import type { Settings } from '../config/settings';
import { StartFailure } from '../config/StartFailure';
import type { Database } from '../db/database';
import { migrationsFolder } from '../db/migrateToLatest';
import { photos } from '../db/models/photos';
import { writeChecksumFile } from './checksumFile';
import {
  copyFiles,
  flushFoldersOf,
  writeChecksummed,
  type Checksums,
  type Progress,
} from './copyFiles';
import { listFiles } from './listFiles';
import { dumpTable, listTables, recordsPath } from './tables';

const dumpRecords = (db: Database, folder: string) =>
  db.transaction(
    async (transaction) => {
      const checksums: Checksums = new Map();
      for (const table of await listTables(transaction)) {
        const path = recordsPath(table);
        const rows = dumpTable(transaction, table);
        checksums.set(path, await writeChecksummed(join(folder, path), rows));
      }
      await flushFoldersOf(folder, [...checksums.keys()]);
      return checksums;
    },
    { isolationLevel: 'repeatable read' },
  );

const countMissingPhotos = async (db: Database, photoFiles: string[]) => {
  const present = new Set(
    photoFiles
      .filter((path) => path.endsWith('/original.jpg'))
      .map((path) => path.split('/').at(-2)),
  );
  const rows = await db.select({ key: photos.storageKey }).from(photos);
  return rows.filter(({ key }) => !present.has(key)).length;
};

/** The migrations go along, so that any later release can rebuild the tables that the rows fit. */
export const backUp = async (
  settings: Settings,
  target: string,
  progress: Progress,
) => {
  const { dataDir } = settings;
  const folder = resolve(target);
  requireInstallFile(dataDir);
  const database = await openStorage(settings, createLog(process.stderr), {
    exclusive: true,
  });
  try {
    await prepareInstall(database, dataDir);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length) {
      throw new StartFailure(`${folder} is not empty. Name a new folder.`);
    }
    const release = dirname(migrationsFolder);
    const photoFiles = await listFiles(dataDir, 'photos');
    const checksums = new Map([
      ...(await copyFiles([INSTALL_FILE], dataDir, folder)),
      ...(await copyFiles(
        await listFiles(release, 'migrations'),
        release,
        folder,
      )),
      ...(await dumpRecords(database.db, folder)),
      ...(await copyFiles(photoFiles, dataDir, folder, progress)),
    ]);
    await writeChecksumFile(folder, checksums);
    return { missingPhotos: await countMissingPhotos(database.db, photoFiles) };
  } finally {
    await database.close();
  }
};
