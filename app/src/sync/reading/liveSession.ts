import type { Records } from '../records/openRecords';
import type { SaveStatus, SessionView } from '../views';
import { lastPhotoTime, type Timeline } from './createTimeline';
import { isListCurrent } from './isListCurrent';
import { photoSource } from './photoSource';
import { sessionFields } from './sessionFields';
import { summarizeUploads } from './summarizeUploads';

const notesStatus = (
  { outbox, activity }: Records,
  sessionId: string,
): SaveStatus => {
  const edit = outbox
    .inSession(sessionId)
    .filter(({ change }) => change.kind === 'notes' || change.kind === 'create')
    .pop();
  if (!edit) return 'synced';
  if (activity.sendingEditId === edit.id) return 'syncing';
  return outbox.unwritten.get(edit.id) ?? 'saved';
};

const photoFacts = (records: Records, sessionId: string) => {
  const cached = records.cache.get(sessionId);
  const listed =
    records.photoLists.get(sessionId)?.photos ?? new Map<string, unknown>();
  const waiting = records.pending.inSession(sessionId);
  const deletions = records.outbox.changes(sessionId, 'deletePhoto');
  const deletedIds = new Set(deletions.map(({ photoId }) => photoId));
  const uploadedIds = [...listed.keys()].filter((id) => !deletedIds.has(id));

  const current = isListCurrent(records, sessionId);
  const uploadedCount = current
    ? uploadedIds.length
    : Math.max(
        0,
        (cached?.photoCount ?? 0) -
          deletions.filter(({ uploaded }) => uploaded).length,
      );
  const serverCover = cached?.coverPhotoId;
  const coverStands =
    serverCover &&
    !deletedIds.has(serverCover) &&
    (!current || listed.has(serverCover));
  const coverId = coverStands
    ? serverCover
    : (uploadedIds[0] ?? waiting[0]?.photoId);
  return {
    photoCount:
      uploadedCount +
      waiting.filter(({ photoId }) => !listed.has(photoId)).length,
    cover: coverId ? photoSource(records, coverId) : null,
    lastPhotoAt: lastPhotoTime(records, sessionId),
    uploads: summarizeUploads(waiting),
  };
};

export const liveSession = (
  records: Records,
  timeline: Timeline,
  sessionId: string,
) => {
  const { topics, cache, outbox, activity } = records;
  // Kept apart, so that a keystroke does not walk the photos.
  const photos = topics.live([`photos:${sessionId}`], () =>
    photoFacts(records, sessionId),
  );

  return topics.live(
    [`session:${sessionId}`, `photos:${sessionId}`, 'timeline'],
    (): SessionView | null => {
      const fields = sessionFields(records, sessionId);
      if (!fields) return null;
      const { lapsed, superseded } = timeline.get();
      const endedAt =
        fields.endedAt ??
        lapsed.get(sessionId) ??
        superseded.get(sessionId) ??
        null;
      const dismissed = outbox.changes(sessionId, 'dismissNoteVersion').length;
      const { uploads, ...facts } = photos.get();
      // Photos wait for their session to be created, so its failure is theirs.
      const creationFailure =
        uploads.pending > 0 && !cache.get(sessionId)
          ? activity.editFailures.get(sessionId)
          : null;
      return {
        ...fields,
        ...facts,
        endedAt,
        status: endedAt ? 'ended' : 'active',
        uploads: {
          ...uploads,
          cause: uploads.cause ?? creationFailure ?? null,
        },
        noteVersionCount: Math.max(
          0,
          (cache.get(sessionId)?.noteVersionCount ?? 0) - dismissed,
        ),
        notesStatus: notesStatus(records, sessionId),
      };
    },
  );
};
