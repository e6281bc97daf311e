import { eq, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { rememberDeleted } from '../changes/deletedRecords';
import { deleteRecord } from '../changes/deleteRecord';
import { deletedIds } from '../db/models/deletedIds';
import { photos } from '../db/models/photos';
import { sessions } from '../db/models/sessions';
import { journalFilesOf } from '../photos/removalJournal';

/** Its photos, links, kept notes and receipts go with the row. */
export const deleteSession = (
  services: Services,
  ownerId: string,
  id: string,
) => {
  const record = { ownerId, kind: 'session', id } as const;
  const itsPhotos = eq(photos.sessionId, id);
  return deleteRecord(services, record, async (tx, revision) => {
    const storageKeys = await journalFilesOf(tx, itsPhotos);
    await tx
      .insert(deletedIds)
      .select(
        tx
          .select({
            ownerId: photos.ownerId,
            kind: sql`'photo'`.as('kind'),
            id: photos.id,
            sessionId: photos.sessionId,
            revision: sql`${revision}::bigint`.as('revision'),
          })
          .from(photos)
          .where(itsPhotos),
      )
      .onConflictDoNothing();
    await rememberDeleted(tx, { ...record, revision });
    await tx.delete(sessions).where(eq(sessions.id, id));
    return storageKeys;
  });
};
