import { and, eq } from 'drizzle-orm';
import { refusalForMissing } from '../changes/deletedRecords';
import type { Database } from '../db/database';
import { sessions } from '../db/models/sessions';

export const ownedSession = async (
  db: Database,
  ownerId: string,
  id: string,
) => {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.ownerId, ownerId)));
  if (session) return session;
  throw await refusalForMissing(db, { ownerId, kind: 'session', id });
};
