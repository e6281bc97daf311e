import { Refusal } from '@work-photos/shared/errors';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { links } from '../db/models/links';

export const revokeLink = async (db: Database, userId: string, id: string) => {
  const revoked = await db
    .update(links)
    .set({ revoked: true })
    .where(and(eq(links.id, id), eq(links.ownerId, userId)))
    .returning({ id: links.id });
  if (!revoked.length)
    throw new Refusal('not_found', 'This link was not found');
};
