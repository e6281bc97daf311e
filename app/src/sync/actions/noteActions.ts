import type { NoteVersion } from '@work-photos/shared/schemas/session';
import { bestEffort } from '../bestEffort';
import { sessionFields } from '../reading/sessionFields';
import { strandUnsentWork } from '../rescue/deletedSession';
import { submit, type ActionContext } from './context';
import { stampEdit } from './stampEdit';

export const noteActions = (context: ActionContext) => {
  const { records, api } = context;

  const writeNotes = (sessionId: string, value: string, base: string | null) =>
    submit(context, sessionId, {
      kind: 'notes',
      value,
      base,
      updatedAt: stampEdit(records, sessionId, 'notes'),
    });

  const dismissNoteVersion = (sessionId: string, versionId: string) =>
    submit(context, sessionId, { kind: 'dismissNoteVersion', versionId });

  return {
    dismissNoteVersion,

    setNotes(sessionId: string, notes: string, base: string) {
      if (sessionFields(records, sessionId)?.notes === notes) return;
      void bestEffort(writeNotes(sessionId, notes, base));
      void bestEffort(strandUnsentWork(records, sessionId));
    },

    async noteVersions(sessionId: string) {
      const dismissedIds = () =>
        records.outbox
          .changes(sessionId, 'dismissNoteVersion')
          .map(({ versionId }) => versionId);
      const dismissedBefore = dismissedIds();
      const { versions } = await api.noteVersions(sessionId);
      const dismissed = new Set([...dismissedBefore, ...dismissedIds()]);
      return versions.filter(({ id }) => !dismissed.has(id));
    },

    async restoreNoteVersion(sessionId: string, version: NoteVersion) {
      await writeNotes(
        sessionId,
        version.notes,
        sessionFields(records, sessionId)?.notesUpdatedAt ?? null,
      );
      await dismissNoteVersion(sessionId, version.id);
    },
  };
};
