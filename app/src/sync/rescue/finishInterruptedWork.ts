import type { Records } from '../records/openRecords';
import { acceptDeletion } from './deletedSession';

/** Completes the deletions that a kill cut short. The photos leave the queue before this first waits. */
export const finishInterruptedWork = async (records: Records) => {
  const { outbox, pending, saved, deleted } = records;
  const doomed = outbox
    .all()
    .flatMap(({ change }) =>
      change.kind === 'deletePhoto' ? [change.photoId] : [],
    );
  await Promise.all([
    ...doomed.map((photoId) => pending.remove(photoId)),
    ...[...deleted.stranded.keys()].map((sessionId) =>
      acceptDeletion(records, sessionId),
    ),
    saved.remove(doomed),
  ]);
};
