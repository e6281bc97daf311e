import { bestEffort } from '../bestEffort';
import { sessionFields } from '../reading/sessionFields';
import { sessionOrigin } from '../records/edits';
import type { Records } from '../records/openRecords';

export const unsentNotes = ({ outbox }: Records, sessionId: string) => {
  const notes =
    outbox.latest(sessionId, 'notes')?.value ??
    outbox.latest(sessionId, 'create')?.notes;
  return notes?.trim() ? notes : null;
};

const forgetSession = async (
  { cache, photoLists, saved }: Records,
  sessionId: string,
) => {
  cache.remove(sessionId);
  await photoLists.forget(sessionId);
  await saved.removeAll(sessionId);
};

/** Offers back the photos and notes that a deleted session still holds, and drops its other edits. */
export const strandUnsentWork = async (records: Records, sessionId: string) => {
  const { deleted, pending, outbox } = records;
  if (!deleted.has(sessionId)) return;
  if (
    pending.inSession(sessionId).length > 0 ||
    unsentNotes(records, sessionId)
  )
    return deleted.strand(sessionId);
  await Promise.all([
    outbox.remove(outbox.inSession(sessionId)),
    deleted.release(sessionId),
  ]);
};

/** The server says that a session is gone. Work that it never received stays on the device. */
export const acceptDeletion = async (records: Records, sessionId: string) => {
  const fields = sessionFields(records, sessionId);
  records.deleted.add(sessionId, fields && sessionOrigin.parse(fields));
  await bestEffort(strandUnsentWork(records, sessionId));
  await forgetSession(records, sessionId);
};

/** The user chose to lose the session and its unsent work. */
export const discardSession = async (records: Records, sessionId: string) => {
  const { deleted, outbox, pending, cache } = records;
  deleted.add(sessionId, null);
  await Promise.all([
    outbox.remove(outbox.inSession(sessionId)),
    ...pending
      .inSession(sessionId)
      .map(({ photoId }) => pending.remove(photoId)),
  ]);
  await deleted.release(sessionId);
  await forgetSession(records, sessionId);
  await bestEffort(cache.save());
};
