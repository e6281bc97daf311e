import type { SQL } from 'drizzle-orm';
import type { Database } from './database';

/** The rows of a raw query, which both drivers return under `rows`. */
export const queryRows = async <Row>(db: Database, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows;
