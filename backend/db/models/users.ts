import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { revision, time } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Null once deletion is asked for, which frees the address. */
  email: text().unique(),
  passwordHash: text().notNull(),
  /** Reset links made before this time are dead. */
  passwordSetAt: time().notNull(),
  keepLocalCopy: boolean().notNull().default(false),
  createdAt: time().notNull(),
  deletionRequestedAt: time(),
  /** Counts the account's writes. Each takes this row's lock, so they commit in this order. */
  revision: revision(),
});

export type UserRow = typeof users.$inferSelect;
