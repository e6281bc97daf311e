import type { Records } from '../records/openRecords';

/** Whether the device's list of a session's uploaded photos is as new as the session. */
export const isListCurrent = (
  { cache, photoLists }: Records,
  sessionId: string,
) =>
  (photoLists.get(sessionId)?.revision ?? 0) >=
  (cache.get(sessionId)?.photosRevision ?? 0);
