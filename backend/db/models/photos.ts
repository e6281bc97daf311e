import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { revision, time } from './columns';
import { sessions } from './sessions';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    ownerId: uuid().notNull(),
    storageKey: text().notNull(),
    takenAt: time().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    bytes: integer().notNull(),
    /** Of the bytes as sent. */
    sha256: text().notNull(),
    /** Of the bytes as stored, so that a ZIP needs no pass of its own over them. */
    crc32: bigint({ mode: 'number' }).notNull(),
    caption: text().notNull(),
    captionUpdatedAt: time().notNull(),
    revision: revision(),
  },
  (table) => [index().on(table.sessionId, table.takenAt, table.id)],
);

export type PhotoRow = typeof photos.$inferSelect;
