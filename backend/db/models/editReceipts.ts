import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sessions } from './sessions';

/** The edits already taken, so that a repeat of one changes nothing. */
export const editReceipts = pgTable(
  'edit_receipts',
  {
    ownerId: uuid().notNull(),
    deviceId: text().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.deviceId, table.sequence] }),
    index().on(table.sessionId),
  ],
);
