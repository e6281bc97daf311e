import { bestEffort } from '../bestEffort';
import { isListCurrent } from '../reading/isListCurrent';
import type { Records } from '../records/openRecords';
import type { SavedCopy } from '../records/SavedCopies';

const requeue = async (
  { pending, saved, photoLists, outbox }: Records,
  copy: SavedCopy,
) => {
  const { photoId, sessionId } = copy;
  const known = photoLists.outdated.get(photoId);
  await pending
    .alone(photoId, async () => {
      await pending.put({
        ...copy,
        takenAt: known?.takenAt ?? copy.takenAt,
        stage: 'photo',
        attempts: 0,
        cause: null,
        wasKept: true,
      });
      await saved.returnToPending(copy);
    })
    .catch(async (error: unknown) => {
      await pending.remove(photoId);
      throw error;
    });
  if (known?.caption && !outbox.latestCaption(sessionId, photoId)) {
    await outbox.add(sessionId, {
      kind: 'caption',
      photoId,
      value: known.caption,
      updatedAt: known.captionUpdatedAt,
    });
  }
};

/** Uploads again the kept copies that the server neither lists nor knows as deleted, as after a restore from a backup. */
export const resendLostPhotos = async (records: Records, sessionId: string) => {
  const { saved, photoLists, deleted } = records;
  if (!isListCurrent(records, sessionId)) return;
  const listed = photoLists.get(sessionId)?.photos;
  for (const copy of saved.inSession(sessionId)) {
    // The user may delete either while this runs.
    const isWanted = saved.get(copy.photoId) && !deleted.has(sessionId);
    if (isWanted && !listed?.has(copy.photoId))
      await bestEffort(requeue(records, copy));
  }
};
