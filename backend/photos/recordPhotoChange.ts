import { eq, max, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { photos } from '../db/models/photos';
import { sessions } from '../db/models/sessions';
import { updateSession } from '../sessions/updateSession';

/** Brings a session's count and cover, its first photo, in line with a change among its photos. */
export const recordPhotoChange = (
  tx: Database,
  sessionId: string,
  revision: number,
  added: number,
) => {
  const itsPhotos = eq(photos.sessionId, sessionId);
  const first = tx
    .select({ id: photos.id })
    .from(photos)
    .where(itsPhotos)
    .orderBy(photos.takenAt, photos.id)
    .limit(1);
  const lastTaken = tx
    .select({ takenAt: max(photos.takenAt) })
    .from(photos)
    .where(itsPhotos);
  return updateSession(tx, sessionId, {
    photoCount: sql`${sessions.photoCount} + ${added}`,
    coverPhotoId: sql`${first}`,
    lastPhotoAt: sql`${lastTaken}`,
    photosRevision: revision,
    revision,
  });
};
