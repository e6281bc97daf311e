import { Refusal } from '@work-photos/shared/errors';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { sessions } from '../db/models/sessions';

export const updateSession = async (
  tx: Database,
  id: string,
  changes: PgUpdateSetSource<typeof sessions> & { revision: number },
) => {
  const [session] = await tx
    .update(sessions)
    .set(changes)
    .where(eq(sessions.id, id))
    .returning();
  if (!session) throw new Refusal('session_not_found');
  return session;
};
