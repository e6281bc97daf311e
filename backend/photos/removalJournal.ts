import { HOUR } from '@work-photos/shared/durations';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { fileRemovals } from '../db/models/fileRemovals';
import { photos } from '../db/models/photos';

const KEYS_A_STEP = 500;

/** Journals an upload's files before they are stored, so that a crash before its row leaves no orphan. */
export const holdFiles = ({ db, now }: Services, storageKey: string) =>
  db
    .insert(fileRemovals)
    .values({ storageKey, heldUntil: new Date(now() + HOUR) });

/** Takes an upload's files off the journal, in the transaction that writes its row. */
export const claimFiles = async (tx: Database, storageKey: string) => {
  const [claimed] = await tx
    .delete(fileRemovals)
    .where(
      and(
        eq(fileRemovals.storageKey, storageKey),
        isNotNull(fileRemovals.heldUntil),
      ),
    )
    .returning();
  if (!claimed) throw new Error('The clean-up took an upload that stalled');
};

/** Journals the files of photos, in the transaction that deletes their rows. */
export const journalFilesOf = async (tx: Database, which: SQL) => {
  const journalled = await tx
    .insert(fileRemovals)
    .select(
      tx
        .select({
          storageKey: photos.storageKey,
          heldUntil: sql`null::timestamptz`.as('held_until'),
        })
        .from(photos)
        .where(which),
    )
    .onConflictDoNothing()
    .returning({ storageKey: fileRemovals.storageKey });
  return journalled.map(({ storageKey }) => storageKey);
};

const removeFiles = async ({ db, media }: Services, storageKeys: string[]) => {
  for (let start = 0; start < storageKeys.length; start += KEYS_A_STEP) {
    const step = storageKeys.slice(start, start + KEYS_A_STEP);
    await media.remove(step);
    await db.delete(fileRemovals).where(inArray(fileRemovals.storageKey, step));
  }
};

/** Never fails: the deletion has committed, and the clean-up retries what the journal still holds. */
export const removeFilesNow = (services: Services, storageKeys: string[]) =>
  removeFiles(services, storageKeys).catch((error: unknown) => {
    services.log.error('Could not remove deleted files yet', error);
  });

const makeFinal = (db: Database, which: SQL) =>
  db.update(fileRemovals).set({ heldUntil: null }).where(which);

/**
 * Removes an upload's files unless its row claimed them. Only the journal can
 * tell: a commit may have gone through although it seemed to fail.
 */
export const releaseFiles = async (services: Services, storageKey: string) => {
  const [unclaimed] = await makeFinal(
    services.db,
    eq(fileRemovals.storageKey, storageKey),
  ).returning();
  if (unclaimed) await removeFilesNow(services, [storageKey]);
};

export const removeJournalledFiles = async (services: Services) => {
  const { db, now } = services;
  await makeFinal(db, lte(fileRemovals.heldUntil, new Date(now())));
  const due = await db
    .select()
    .from(fileRemovals)
    .where(isNull(fileRemovals.heldUntil));
  await removeFilesNow(
    services,
    due.map(({ storageKey }) => storageKey),
  );
};
