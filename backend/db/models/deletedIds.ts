import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { revision } from './columns';
import { users } from './users';

/** Only ids, so that other devices learn of a deletion and a stale one cannot undo it. */
export const deletedIds = pgTable(
  'deleted_ids',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['session', 'photo'] }).notNull(),
    id: uuid().notNull(),
    /** A photo's session, unless the delete overtook its upload. */
    sessionId: uuid(),
    revision: revision(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.kind, table.id] }),
    index().on(table.ownerId, table.kind, table.revision),
    index().on(table.sessionId),
  ],
);
