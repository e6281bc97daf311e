import { eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { rememberDeleted } from '../changes/deletedRecords';
import { deleteRecord } from '../changes/deleteRecord';
import { photos } from '../db/models/photos';
import { recordPhotoChange } from './recordPhotoChange';
import { journalFilesOf } from './removalJournal';

export const deletePhoto = (
  services: Services,
  ownerId: string,
  id: string,
) => {
  const record = { ownerId, kind: 'photo', id } as const;
  const thePhoto = eq(photos.id, id);
  return deleteRecord(services, record, async (tx, revision) => {
    const storageKeys = await journalFilesOf(tx, thePhoto);
    const deleted = await tx.delete(photos).where(thePhoto).returning();
    for (const { sessionId } of deleted) {
      await rememberDeleted(tx, { ...record, sessionId, revision });
      await recordPhotoChange(tx, sessionId, revision, -1);
    }
    return storageKeys;
  });
};
