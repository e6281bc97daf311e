import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row, which pairs this database with its data folder. A restore replaces it. */
export const installs = pgTable('installs', { epoch: uuid().primaryKey() });
