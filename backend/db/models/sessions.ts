import { isNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { revision, time } from './columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    titleTyped: boolean().notNull(),
    titleUpdatedAt: time().notNull(),
    address: text().notNull(),
    addressUpdatedAt: time().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracy: doublePrecision(),
    locationSource: text({ enum: ['gps', 'manual'] }).notNull(),
    timeZone: text().notNull(),
    startedAt: time().notNull(),
    siteDay: date().notNull(),
    activatedAt: time().notNull(),
    endedAt: time(),
    endedAtUpdatedAt: time().notNull(),
    notes: text().notNull(),
    notesUpdatedAt: time().notNull(),
    notesDeviceId: text(),
    notesTied: boolean().notNull().default(false),
    noteVersionCount: integer().notNull().default(0),
    searchText: text().notNull(),
    photoCount: integer().notNull().default(0),
    lastPhotoAt: time(),
    coverPhotoId: uuid(),
    revision: revision(),
    photosRevision: revision(),
  },
  (table) => [
    index().on(table.ownerId, table.startedAt, table.id),
    index().on(table.ownerId, table.revision),
    index().on(table.ownerId, table.activatedAt, table.id),
    index('sessions_open_index').on(table.ownerId).where(isNull(table.endedAt)),
  ],
);

export type SessionRow = typeof sessions.$inferSelect;
