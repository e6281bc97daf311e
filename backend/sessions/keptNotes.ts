import { randomUUID } from 'node:crypto';
import type { WrittenNotes } from '@work-photos/shared/rules/noteConflict';
import type { NoteVersion } from '@work-photos/shared/schemas/session';
import { and, desc, eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { writeAccount } from '../changes/writeAccount';
import type { Database } from '../db/database';
import { noteVersions } from '../db/models/noteVersions';
import { ownedSession } from './ownedSession';
import { updateSession } from './updateSession';

/** False if that text is kept already. */
export const keepNoteVersion = async (
  tx: Database,
  sessionId: string,
  { value: notes, updatedAt }: WrittenNotes,
) => {
  const sameText = and(
    eq(noteVersions.sessionId, sessionId),
    eq(noteVersions.notes, notes),
  );
  if (await tx.$count(noteVersions, sameText)) return false;
  await tx.insert(noteVersions).values({
    id: randomUUID(),
    sessionId,
    notes,
    updatedAt: new Date(updatedAt),
  });
  return true;
};

export const listNoteVersions = async (
  db: Database,
  ownerId: string,
  sessionId: string,
): Promise<NoteVersion[]> => {
  await ownedSession(db, ownerId, sessionId);
  const versions = await db
    .select()
    .from(noteVersions)
    .where(eq(noteVersions.sessionId, sessionId))
    .orderBy(desc(noteVersions.updatedAt), noteVersions.id);
  return versions.map(({ id, notes, updatedAt }) => ({
    id,
    notes,
    updatedAt: updatedAt.toISOString(),
  }));
};

export const dismissNoteVersion = (
  services: Services,
  ownerId: string,
  sessionId: string,
  versionId: string,
) =>
  writeAccount(services, ownerId, async (tx, revision) => {
    const { noteVersionCount } = await ownedSession(tx, ownerId, sessionId);
    const [dismissed] = await tx
      .delete(noteVersions)
      .where(
        and(
          eq(noteVersions.id, versionId),
          eq(noteVersions.sessionId, sessionId),
        ),
      )
      .returning({ id: noteVersions.id });
    if (dismissed)
      await updateSession(tx, sessionId, {
        noteVersionCount: noteVersionCount - 1,
        revision,
      });
  });
