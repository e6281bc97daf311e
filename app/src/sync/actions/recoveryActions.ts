import type { RecoveryActions } from '../contract';
import { sessionFields } from '../reading/sessionFields';
import type { Change, Edit } from '../records/edits';
import type { Records } from '../records/openRecords';
import {
  acceptDeletion,
  discardSession,
  unsentNotes,
} from '../rescue/deletedSession';
import { moveStrandedWork } from '../rescue/moveStrandedWork';
import type { RefusedEdit } from '../views';
import type { ActionContext } from './context';

const subjects: Record<Change['kind'], string> = {
  create: 'The new session',
  title: 'The title of',
  address: 'The address of',
  notes: 'Notes for',
  endedAt: 'Ending or reopening',
  caption: 'A caption in',
  deletePhoto: 'Deleting a photo in',
  dismissNoteVersion: 'Dismissing other notes for',
  keepLocalCopy: 'The local copy setting',
};

const typedText = (change: Change) => {
  if (change.kind === 'create') return change.notes || null;
  return change.kind !== 'endedAt' &&
    'value' in change &&
    typeof change.value === 'string'
    ? change.value
    : null;
};

const describeRefusal = (
  records: Records,
  { id, sessionId, change, refusal }: Edit,
): RefusedEdit[] => {
  if (refusal === null || records.deleted.has(sessionId)) return [];
  const title =
    change.kind === 'keepLocalCopy'
      ? ''
      : (sessionFields(records, sessionId)?.title ?? 'a session');
  return [
    {
      id,
      subject: `${subjects[change.kind]} ${title}`.trim(),
      reason: refusal,
      text: typedText(change),
    },
  ];
};

export const recoveryActions = ({
  records,
  loop,
}: ActionContext): RecoveryActions => {
  const { topics, outbox, deleted, pending } = records;
  const moves = new Map<string, Promise<string>>();

  return {
    stranded: topics.live(['stranded', 'queue', 'outbox'], () =>
      [...deleted.stranded.values()].map(({ sessionId, origin }) => ({
        sessionId,
        title: origin?.title ?? 'A session',
        photoCount: pending.inSession(sessionId).length,
        notes: unsentNotes(records, sessionId),
      })),
    ),

    moveToNewSession(sessionId) {
      const move =
        moves.get(sessionId) ??
        moveStrandedWork(records, sessionId).finally(() => {
          moves.delete(sessionId);
          void loop.run();
        });
      moves.set(sessionId, move);
      return move;
    },
    discardStranded: (sessionId) => discardSession(records, sessionId),

    refused: topics.live(['outbox', 'stranded'], () =>
      outbox.all().flatMap((edit) => describeRefusal(records, edit)),
    ),

    async retryRefused(id) {
      const edit = outbox.get(id);
      if (edit) await outbox.put({ ...edit, refusal: null });
      void loop.run();
    },

    async discardRefused(id) {
      const edit = outbox.get(id);
      if (!edit) return;
      // Without its session, the photos and notes in it are offered like any others that are stranded.
      if (edit.change.kind === 'create')
        await acceptDeletion(records, edit.sessionId);
      else await outbox.remove([edit]);
    },
  };
};
