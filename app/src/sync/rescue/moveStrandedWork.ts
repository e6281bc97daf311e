import { toIso } from '@work-photos/shared/durations';
import { stampAfter } from '@work-photos/shared/rules/lastWriteWins';
import { lastPhotoTime } from '../reading/createTimeline';
import { sessionFields } from '../reading/sessionFields';
import type { Records } from '../records/openRecords';
import { fullSizePart, type PendingPhoto } from '../records/PendingPhotos';
import { strandUnsentWork, unsentNotes } from './deletedSession';
import { queuePastSession, unknownOrigin } from './recreateSession';

// One file moves, in one step, so a kill leaves the photo in exactly one of the two sessions.
const movePhoto = async (
  { pending, outbox, device, clock }: Records,
  photo: PendingPhoto,
  sessionId: string,
) => {
  const stage = fullSizePart(photo);
  const moved: PendingPhoto = {
    ...photo,
    photoId: device.newId(),
    sessionId,
    stage,
    attempts: 0,
    cause: null,
  };
  const caption = outbox.latestCaption(photo.sessionId, photo.photoId);

  await pending
    .alone(moved.photoId, async () => {
      await pending.put(moved);
      if (caption) {
        await outbox.add(sessionId, {
          ...caption,
          photoId: moved.photoId,
          updatedAt: stampAfter(clock.now(), photo.takenAt),
        });
      }
      pending.update(photo.photoId, { stage });
      await device.files.remove(pending.file(photo, 'thumbnail'));
      if (stage === 'shot')
        await device.files.remove(pending.file(photo, 'photo'));
      await device.files.move(
        pending.file(photo, stage),
        pending.file(moved, stage),
      );
    })
    .catch(async (error: unknown) => {
      await pending.remove(moved.photoId);
      throw error;
    });
};

/** Gives a deleted session's unsent photos and notes a new session, under new ids. */
export const moveStrandedWork = async (records: Records, sessionId: string) => {
  const { deleted, pending, outbox, device, clock } = records;
  const stranded = deleted.stranded.get(sessionId);
  if (!stranded)
    throw new Error('This work has already been moved or discarded');
  const newId =
    stranded.movedTo && !deleted.has(stranded.movedTo)
      ? stranded.movedTo
      : device.newId();
  await deleted.strand(sessionId, newId);

  if (!sessionFields(records, newId)) {
    await queuePastSession(records, newId, {
      origin: stranded.origin ?? unknownOrigin(records, sessionId),
      notes: '',
      endedAt: lastPhotoTime(records, sessionId) ?? toIso(clock.now()),
    });
  }
  // An edit of their own, so that notes which the server refuses cannot hold up the photos.
  const notes = unsentNotes(records, sessionId);
  const begun = sessionFields(records, newId);
  if (notes && begun && notes !== begun.notes) {
    await outbox.add(newId, {
      kind: 'notes',
      value: notes,
      base: null,
      updatedAt: stampAfter(clock.now(), begun.notesUpdatedAt),
    });
  }

  for (const { photoId } of pending.inSession(sessionId)) {
    await pending.alone(photoId, async () => {
      const photo = pending.get(photoId);
      if (photo) await movePhoto(records, photo, newId);
    });
    await pending.remove(photoId);
  }
  await outbox.remove(outbox.inSession(sessionId));
  await strandUnsentWork(records, sessionId);
  return newId;
};
