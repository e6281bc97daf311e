import { bigint, timestamp } from 'drizzle-orm/pg-core';

export const time = () => timestamp({ withTimezone: true, precision: 3 });

/** A value of the owner's `users.revision`. */
export const revision = () => bigint({ mode: 'number' }).notNull().default(0);
