import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The embedded database, a PostgreSQL server, or a transaction on either.
 * Inside a transaction use only its handle: the outer one deadlocks when embedded.
 */
export type Database = PgDatabase<PgQueryResultHKT>;
