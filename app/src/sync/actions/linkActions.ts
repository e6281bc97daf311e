import { messages } from '@work-photos/shared/messages';
import { OfflineError } from '../../api/failures';
import type { LinkActions } from '../contract';
import type { ActionContext } from './context';

const explainOffline = (error: unknown): never => {
  throw error instanceof OfflineError
    ? new OfflineError(messages.linksNeedConnection)
    : error;
};

export const linkActions = ({
  records,
  api,
  loop,
  connection,
}: ActionContext): LinkActions => {
  const { outbox, pending, activity } = records;

  /** Whether the page would show something other than what this device shows. */
  const pageIsBehind = (sessionId: string) =>
    outbox.inSession(sessionId).some(({ change, refusal }) => {
      if (refusal !== null) return false;
      if (change.kind === 'caption') return !pending.get(change.photoId);
      return ['create', 'title', 'address', 'deletePhoto'].includes(
        change.kind,
      );
    });

  const sendEditsFirst = async (sessionId: string) => {
    if (!pageIsBehind(sessionId)) return;
    loop.sender.endWaits();
    await loop.run();
    if (!pageIsBehind(sessionId)) return;
    const cause = activity.editFailures.get(sessionId);
    throw connection.online && cause
      ? new Error(`Your latest changes have not reached the server: ${cause}`)
      : new OfflineError();
  };

  return {
    create: (link) =>
      sendEditsFirst(link.sessionId)
        .then(() => api.createLink(link))
        .catch(explainOffline),
    list: () => api.links().then(({ links }) => links, explainOffline),
    revoke: (linkId) =>
      api.revokeLink(linkId).then(() => undefined, explainOffline),
  };
};
