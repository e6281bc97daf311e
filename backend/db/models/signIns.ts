import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { users } from './users';

/** One device's sign-in. Its tokens and media passes work only while this row exists. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    refreshedAt: time().notNull(),
  },
  (table) => [index().on(table.userId)],
);
