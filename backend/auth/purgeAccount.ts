import { setImmediate } from 'node:timers/promises';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { photos } from '../db/models/photos';
import { sessions } from '../db/models/sessions';
import { users } from '../db/models/users';
import { journalFilesOf, removeFilesNow } from '../photos/removalJournal';

// Small steps, because the embedded database serves nobody else during one.
const SESSIONS_A_STEP = 20;

/** Gives the storage keys of what it deleted, or null when nothing is left. */
const purgeStep = async (tx: Database, userId: string) => {
  const [leaving] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)))
    .for('update');
  if (!leaving) return null;

  const batch = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.ownerId, userId))
    .limit(SESSIONS_A_STEP);
  if (batch.length === 0) {
    await tx.delete(users).where(eq(users.id, userId));
    return null;
  }
  const ids = batch.map(({ id }) => id);
  const storageKeys = await journalFilesOf(tx, inArray(photos.sessionId, ids));
  await tx.delete(sessions).where(inArray(sessions.id, ids));
  return storageKeys;
};

/** Removes an account whose deletion was asked for. Its row goes last, so the clean-up can resume this. */
export const purgeAccount = async (services: Services, userId: string) => {
  while (!services.running.isStopping()) {
    const keys = await services.db.transaction((tx) => purgeStep(tx, userId));
    if (!keys) return;
    await removeFilesNow(services, keys);
    await setImmediate();
  }
};
