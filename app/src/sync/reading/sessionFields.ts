import { derivedTitle } from '@work-photos/shared/rules/title';
import type { ChangeOf } from '../records/edits';
import type { Records } from '../records/openRecords';

const asCreated = ({ origin, notes, updatedAt }: ChangeOf<'create'>) => ({
  ...origin,
  titleTyped: origin.title !== derivedTitle(origin),
  activatedAt: origin.startedAt,
  endedAt: null as string | null,
  notes,
  titleUpdatedAt: updatedAt,
  addressUpdatedAt: updatedAt,
  notesUpdatedAt: updatedAt,
  endedAtUpdatedAt: updatedAt,
});

/** A session before this device's later edits: as the server gave it, or else as it was created here. */
export const baseSession = (
  { cache, outbox, deleted }: Records,
  sessionId: string,
) => {
  if (deleted.has(sessionId)) return null;
  const cached = cache.get(sessionId);
  if (cached) return cached;
  const creation = outbox.latest(sessionId, 'create');
  return creation ? asCreated(creation) : null;
};

/** A session's own fields with the unsent edits laid over them. */
export const sessionFields = (records: Records, id: string) => {
  const base = baseSession(records, id);
  if (!base) return null;
  const fields = { ...base, id };
  for (const { change } of records.outbox.inSession(id)) {
    if (change.kind === 'title') {
      fields.title = change.value;
      fields.titleTyped = true;
    } else if (change.kind === 'address') {
      fields.address = change.value;
      fields.locationSource = 'manual';
      if (!fields.titleTyped) fields.title = derivedTitle(fields);
    } else if (change.kind === 'notes') {
      fields.notes = change.value;
      // The text on show still descends from that version, whatever the server has since.
      fields.notesUpdatedAt = change.base ?? change.updatedAt;
    } else if (change.kind === 'endedAt') {
      fields.endedAt = change.value;
      if (change.value === null) fields.activatedAt = change.updatedAt;
    }
  }
  return fields;
};

export type SessionFields = NonNullable<ReturnType<typeof sessionFields>>;
