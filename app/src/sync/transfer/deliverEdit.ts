import type { Stamped } from '@work-photos/shared/rules/lastWriteWins';
import type { NewSession, Session } from '@work-photos/shared/schemas/session';
import { refusalCode } from '../../api/failures';
import type { RecordCalls } from '../../api/recordCalls';
import type { Edit } from '../records/edits';
import type { Records } from '../records/openRecords';

/** A phone can name a time zone that the server does not know, which must not strand its photos. */
const createInAnyZone = (api: RecordCalls, session: NewSession) =>
  api.createSession(session).catch((error: unknown) => {
    if (refusalCode(error) !== 'invalid_input') throw error;
    return api.createSession({ ...session, timeZone: 'UTC' });
  });

/** Makes an edit's call and records the reply. For a stamped field, gives the version that now stands. */
export const deliverEdit = async (
  { cache, photoLists, deleted, install }: Records,
  api: RecordCalls,
  { sessionId, change }: Edit,
  sequence: number,
): Promise<Stamped | null> => {
  const origin = { deviceId: install.record.deviceId, sequence };
  const keep = (session: Session) => {
    if (!deleted.has(sessionId)) cache.put(session);
    return session;
  };

  switch (change.kind) {
    case 'create': {
      const { notes, updatedAt } = change;
      keep(
        await createInAnyZone(api, {
          ...change.origin,
          id: sessionId,
          notes,
          updatedAt,
          ...origin,
        }),
      );
      return null;
    }
    case 'title':
    case 'address':
    case 'notes':
    case 'endedAt': {
      const { kind, value, updatedAt } = change;
      const base =
        change.kind === 'notes' && change.base
          ? { baseNotesUpdatedAt: change.base }
          : {};
      const session = keep(
        await api.editSession(sessionId, {
          [kind]: value,
          updatedAt,
          ...base,
          ...origin,
        }),
      );
      return { value: session[kind], updatedAt: session[`${kind}UpdatedAt`] };
    }
    case 'caption': {
      const photo = await api.editCaption(change.photoId, {
        caption: change.value,
        updatedAt: change.updatedAt,
        ...origin,
      });
      if (!deleted.has(sessionId)) await photoLists.put(photo);
      return { value: photo.caption, updatedAt: photo.captionUpdatedAt };
    }
    case 'deletePhoto':
      await api.deletePhoto(change.photoId);
      await photoLists.removePhoto(sessionId, change.photoId);
      return null;
    case 'dismissNoteVersion':
      await api.dismissNoteVersion(sessionId, change.versionId);
      keep(await api.session(sessionId));
      return null;
    case 'keepLocalCopy':
      cache.setUser(await api.editAccount(change.value));
      return null;
  }
};
