import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { deletedIds } from '../db/models/deletedIds';
import { photos } from '../db/models/photos';
import { ownedSession } from '../sessions/ownedSession';

const inOrderTaken = (db: Database, sessionId: string, filter?: SQL) =>
  db
    .select()
    .from(photos)
    .where(and(eq(photos.sessionId, sessionId), filter))
    .orderBy(photos.takenAt, photos.id);

export const listPhotos = async (
  db: Database,
  ownerId: string,
  sessionId: string,
) => {
  await ownedSession(db, ownerId, sessionId);
  return inOrderTaken(db, sessionId);
};

/** The revision is read first, so a change that commits meanwhile is sent again and never missed. */
export const listPhotoChanges = async (
  db: Database,
  ownerId: string,
  sessionId: string,
  since: number,
) => {
  const { photosRevision } = await ownedSession(db, ownerId, sessionId);
  const changed = await inOrderTaken(db, sessionId, gt(photos.revision, since));
  const deleted = await db
    .select({ id: deletedIds.id })
    .from(deletedIds)
    .where(
      and(
        eq(deletedIds.sessionId, sessionId),
        eq(deletedIds.ownerId, ownerId),
        gt(deletedIds.revision, since),
      ),
    );
  const gone = new Set(deleted.map(({ id }) => id));
  return {
    photos: changed.filter(({ id }) => !gone.has(id)),
    deletedPhotoIds: [...gone],
    photosRevision,
  };
};
