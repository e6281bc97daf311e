import { pgTable, text } from 'drizzle-orm/pg-core';
import { time } from './columns';

/** The journal of stored files to remove. A file that is not named here is never removed. */
export const fileRemovals = pgTable('file_removals', {
  storageKey: text().primaryKey(),
  /** Set while an upload may still claim the files. Null makes the removal final. */
  heldUntil: time(),
});
