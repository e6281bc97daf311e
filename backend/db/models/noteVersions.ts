import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { time } from './columns';
import { sessions } from './sessions';

/** Notes that lost to an edit made without seeing them, kept until dismissed. */
export const noteVersions = pgTable(
  'note_versions',
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    notes: text().notNull(),
    updatedAt: time().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);
