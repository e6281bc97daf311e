import { sql } from 'drizzle-orm';
import { readInstallFile } from '../boot/installFile';
import { StartFailure } from '../config/StartFailure';
import type { Database } from '../db/database';
import { installs } from '../db/models/installs';
import { queryRows } from '../db/queryRows';
import { listFiles } from './listFiles';
import { listTables } from './tables';

const folderHoldsData = async (dataDir: string, databaseEpoch?: string) => {
  const install = readInstallFile(dataDir);
  if (install?.state === 'restoring') return false;
  const pairedElsewhere =
    install?.state === 'paired' && install.epoch !== databaseEpoch;
  return pairedElsewhere || (await listFiles(dataDir, 'photos')).length > 0;
};

/**
 * Refuses a target that holds data. A server that has run but has no account
 * holds none, and neither does a restore that was cut short.
 */
export const clearTarget = async (db: Database, dataDir: string) => {
  const tables = await listTables(db);
  for (const table of tables.filter((name) => name !== 'installs')) {
    const anyRow = sql`select from ${sql.identifier(table)} limit 1`;
    if ((await queryRows(db, anyRow)).length) {
      throw new StartFailure(
        'The database already holds data. Restore into a new DATA_DIR, and an empty database if DATABASE_URL is set.',
      );
    }
  }
  const isOurs = tables.includes('installs');
  const [row] = isOurs ? await db.select().from(installs) : [];
  if (await folderHoldsData(dataDir, row?.epoch)) {
    throw new StartFailure(
      `${dataDir} already holds data. Set DATA_DIR to a new folder.`,
    );
  }
  if (!isOurs) return;
  // The empty tables may be of a later release than the backup's rows.
  const names = tables.map((table) => sql.identifier(table));
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`drop table ${sql.join(names, sql`, `)}`);
    await transaction.execute(sql`drop schema drizzle cascade`);
  });
};
