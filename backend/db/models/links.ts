import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { time } from './columns';
import { photos } from './photos';
import { sessions } from './sessions';

export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey(),
    token: text().notNull().unique(),
    ownerId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    scope: text({ enum: ['session', 'photos'] }).notNull(),
    createdAt: time().notNull(),
    expiresAt: time(),
    revoked: boolean().notNull().default(false),
    viewCount: integer().notNull().default(0),
  },
  (table) => [index().on(table.ownerId), index().on(table.sessionId)],
);

/** The photos that a link was made with, less any deleted since. */
export const linkPhotos = pgTable(
  'link_photos',
  {
    linkId: uuid()
      .notNull()
      .references(() => links.id, { onDelete: 'cascade' }),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    /** From 1, in the order taken. It numbers the file, so a deletion renames nothing. */
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.position] }),
    index().on(table.photoId, table.linkId),
  ],
);
