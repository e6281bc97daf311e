import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The embedded database, a PostgreSQL server, or a transaction on either.
 * Inside a transaction use only its handle: the outer one deadlocks when embedded.
 */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  /** Applies the migrations in a folder that the database does not have yet. */
  migrate(migrationsFolder: string): Promise<void>;
  /** Runs while no other instance is starting. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export const drizzleOptions = { casing: 'snake_case' } as const;
