import { refusalCode } from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import type { Records } from '../records/openRecords';
import { acceptDeletion } from '../rescue/deletedSession';

/** Brings one session's photo list up to date, and removes kept copies of photos deleted elsewhere. */
export const pullPhotoList = async (
  records: Records,
  api: RecordCalls,
  sessionId: string,
) => {
  const { photoLists, saved, deleted } = records;
  const revisionOf = () => photoLists.get(sessionId)?.revision ?? 0;
  const since = revisionOf();
  try {
    const changes = await api.photoChanges(sessionId, since);
    await saved.remove(changes.deletedPhotoIds);
    // A list that was evicted meanwhile has nothing to apply these changes to.
    if (!deleted.has(sessionId) && revisionOf() === since)
      await photoLists.apply(sessionId, changes);
  } catch (error) {
    if (refusalCode(error) !== 'session_deleted') throw error;
    await acceptDeletion(records, sessionId);
  }
};
