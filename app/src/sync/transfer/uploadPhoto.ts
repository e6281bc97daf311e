import type { UploadReply } from '@work-photos/shared/schemas/photo';
import { refusalCode, TransferError } from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import { currentUser } from '../reading/currentUser';
import type { Records } from '../records/openRecords';
import type { PendingPhoto } from '../records/PendingPhotos';
import { acceptDeletion } from '../rescue/deletedSession';
import { recreateSession } from '../rescue/recreateSession';

// 128 kbit/s. Each further attempt allows for a slower link.
const SLOW_BYTES_PER_SECOND = 16_000;

const acceptConfirmation = async (
  records: Records,
  photo: PendingPhoto,
  reply: UploadReply,
) => {
  const { pending, deleted, cache, photoLists, saved } = records;
  // Deleted while it was on its way: by the user, or with its session, which leaves it stranded.
  if (!pending.get(photo.photoId) || deleted.has(photo.sessionId)) return;

  cache.put(reply.session);
  const listIsNewer =
    (photoLists.get(photo.sessionId)?.revision ?? 0) >=
    reply.session.photosRevision;
  const recorded = Promise.all([
    bestEffort(cache.save()),
    listIsNewer || photoLists.put(reply),
  ]);
  // Files that outlive this step are found at the next launch, and confirmed again.
  await bestEffort(
    pending.remove(photo.photoId, async () => {
      await recorded;
      if (photo.wasKept || currentUser(records).keepLocalCopy)
        await saved.keep(photo);
    }),
  );
};

/** Sends one photo. Its files go only when the server confirms its id and checksum. */
export const uploadPhoto = async (
  records: Records,
  api: RecordCalls,
  photo: PendingPhoto,
  onProgress: (fraction: number) => void,
) => {
  const {
    pending,
    device: { files },
  } = records;
  const { photoId, sessionId, takenAt } = photo;
  const sha256 = await files.sha256(pending.file(photo, 'photo'));
  const parts = {
    thumbnail: await files.uploadPart(pending.file(photo, 'thumbnail')),
    photo: await files.uploadPart(pending.file(photo, 'photo')),
  };
  try {
    const reply = await api.upload({
      sessionId,
      fields: { id: photoId, takenAt, sha256 },
      parts,
      watch: {
        onProgress,
        slowestBytesPerSecond: SLOW_BYTES_PER_SECOND / (photo.attempts + 1),
      },
    });
    if (reply.id !== photoId || reply.sha256 !== sha256)
      throw new TransferError('The server confirmed a different photo');
    await acceptConfirmation(records, photo, reply);
  } catch (error) {
    const code = refusalCode(error);
    // The fault may lie with the thumbnail alone, so the next attempt gets a new one.
    if (code === 'damaged_photo') pending.update(photoId, { stage: 'photo' });
    if (code === 'session_deleted') await acceptDeletion(records, sessionId);
    else if (code === 'session_not_found')
      await recreateSession(records, sessionId);
    else if (code === 'photo_deleted') await pending.remove(photoId);
    else throw error;
  }
};
