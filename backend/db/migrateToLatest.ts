import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { StartFailure } from '../config/StartFailure';
import type { OpenDatabase } from './database';
import { queryRows } from './queryRows';

/** The build copies this folder next to the bundle. */
export const migrationsFolder = fileURLToPath(
  new URL('migrations', import.meta.url),
);

export const countMigrations = (folder: string) =>
  readMigrationFiles({ migrationsFolder: folder }).length;

export const migrateToLatest = async (database: OpenDatabase) => {
  await database.migrate(migrationsFolder);
  const applied = await queryRows(
    database.db,
    sql`select id from drizzle.__drizzle_migrations`,
  );
  if (applied.length > countMigrations(migrationsFolder)) {
    throw new StartFailure(
      'The database was written by a newer release. Install that release again.',
    );
  }
};
