import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { requireInstallFile, writeInstallFile } from '../boot/installFile';
import { createLog } from '../boot/log';
import { openStorage } from '../boot/openStorage';
import { prepareInstall } from '../boot/prepareInstall';
import type { Settings } from '../config/settings';
import { StartFailure } from '../config/StartFailure';
import type { Database } from '../db/database';
import { countMigrations, migrationsFolder } from '../db/migrateToLatest';
import { installs } from '../db/models/installs';
import { damagedBackup, readChecksumFile } from './checksumFile';
import { clearTarget } from './clearTarget';
import { contentOf, copyFiles, type Progress } from './copyFiles';
import { listTables, loadTable, recordsPath } from './tables';

const isPhotoFile = (path: string) => path.startsWith('photos/');

const checksumOf = async (path: string) => {
  const hash = createHash('sha256');
  for await (const chunk of contentOf(path)) hash.update(chunk);
  return hash.digest('hex');
};

/** Photos are checked as they are copied, so that they are read only once. */
const checkBackup = async (folder: string) => {
  const checksums = await readChecksumFile(folder);
  for (const [file, sum] of checksums) {
    if (isPhotoFile(file)) continue;
    const path = join(folder, file);
    if (!existsSync(path) || (await checksumOf(path)) !== sum) {
      throw damagedBackup(file);
    }
  }
  const itsMigrations = countMigrations(join(folder, 'migrations'));
  if (itsMigrations > countMigrations(migrationsFolder)) {
    throw new StartFailure('A newer release made this backup. Upgrade first.');
  }
  return checksums;
};

const loadRecords = (db: Database, folder: string, epoch: string) =>
  db.transaction(async (transaction) => {
    for (const table of await listTables(transaction)) {
      await loadTable(transaction, table, join(folder, recordsPath(table)));
      await transaction.execute(sql`analyze ${sql.identifier(table)}`);
    }
    await transaction.update(installs).set({ epoch });
  });

/**
 * Keeps the secret, so links and sign-ins survive, and makes a new epoch, so devices pull afresh.
 * One bad photo must not hold back the rest: it resolves to the damaged files.
 */
export const restore = async (
  settings: Settings,
  folder: string,
  progress: Progress,
) => {
  const { dataDir } = settings;
  const checksums = await checkBackup(folder);
  const { secret } = requireInstallFile(folder);
  const epoch = randomUUID();
  const database = await openStorage(settings, createLog(process.stderr), {
    exclusive: true,
  });
  try {
    await clearTarget(database.db, dataDir);
    writeInstallFile(dataDir, { secret, epoch, state: 'restoring' });
    const photoFiles = [...checksums.keys()].filter(isPhotoFile);
    const present = photoFiles.filter((file) => existsSync(join(folder, file)));
    const copied = await copyFiles(present, folder, dataDir, progress);
    await database.migrate(join(folder, 'migrations'));
    await loadRecords(database.db, folder, epoch);
    await prepareInstall(database, dataDir);
    return photoFiles.filter(
      (file) => copied.get(file) !== checksums.get(file),
    );
  } finally {
    await database.close();
  }
};
