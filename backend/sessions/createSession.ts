import { Refusal } from '@work-photos/shared/errors';
import type { NewSession } from '@work-photos/shared/schemas/session';
import type { Services } from '../boot/services';
import { wasDeleted } from '../changes/deletedRecords';
import { takeReceipt } from '../changes/takeReceipt';
import { writeAccount } from '../changes/writeAccount';
import { sessions } from '../db/models/sessions';
import { endSupersededSessions } from './endSupersededSessions';
import { newSessionRow } from './newSessionRow';
import { ownedSession } from './ownedSession';

export const createSession = (
  services: Services,
  ownerId: string,
  request: NewSession,
) =>
  writeAccount(services, ownerId, async (tx, revision) => {
    const { id } = request;
    if (await wasDeleted(tx, { ownerId, kind: 'session', id }))
      throw new Refusal('session_deleted');
    const [created] = await tx
      .insert(sessions)
      .values({ ...newSessionRow(ownerId, request, services.now()), revision })
      .onConflictDoNothing()
      .returning({ id: sessions.id });
    if (created) {
      await takeReceipt(tx, { ownerId, sessionId: id }, request);
      await endSupersededSessions(tx, ownerId, revision);
    }
    return {
      isNew: Boolean(created),
      session: await ownedSession(tx, ownerId, id),
    };
  });
