import { isDeepStrictEqual } from 'node:util';
import type { SessionEdit } from '@work-photos/shared/schemas/session';
import type { Services } from '../boot/services';
import { takeReceipt } from '../changes/takeReceipt';
import { writeAccount } from '../changes/writeAccount';
import { endSupersededSessions } from './endSupersededSessions';
import { keepNoteVersion } from './keptNotes';
import { ownedSession } from './ownedSession';
import { settleSessionEdit } from './settleSessionEdit';
import { updateSession } from './updateSession';

/** Gives the session as it now stands, whether the edit won or lost. */
export const editSession = (
  services: Services,
  ownerId: string,
  sessionId: string,
  edit: SessionEdit,
) =>
  writeAccount(services, ownerId, async (tx, revision) => {
    const session = await ownedSession(tx, ownerId, sessionId);
    if (!(await takeReceipt(tx, { ownerId, sessionId }, edit))) return session;

    const { settled, lostNotes } = settleSessionEdit(
      session,
      edit,
      services.now(),
    );
    if (lostNotes && (await keepNoteVersion(tx, sessionId, lostNotes)))
      settled.noteVersionCount += 1;
    if (isDeepStrictEqual(settled, session)) return session;

    const edited = await updateSession(tx, sessionId, { ...settled, revision });
    if (edit.endedAt !== null) return edited;
    await endSupersededSessions(tx, ownerId, revision);
    return ownedSession(tx, ownerId, sessionId);
  });
