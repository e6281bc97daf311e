import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { sessions } from '../db/models/sessions';

const later = alias(sessions, 'later');

/**
 * Ends each open session at the next activation in its account. That time is
 * also the stamp, so the result is the same in whatever order devices sync.
 */
export const endSupersededSessions = (
  tx: Database,
  ownerId: string,
  revision: number,
) => {
  const nextActivation = sql`${tx
    .select({ activatedAt: later.activatedAt })
    .from(later)
    .where(
      and(
        eq(later.ownerId, ownerId),
        sql`(${later.activatedAt}, ${later.id}) > (${sessions.activatedAt}, ${sessions.id})`,
      ),
    )
    .orderBy(later.activatedAt)
    .limit(1)}`;
  return tx
    .update(sessions)
    .set({
      endedAt: nextActivation,
      endedAtUpdatedAt: nextActivation,
      revision,
    })
    .where(
      and(
        eq(sessions.ownerId, ownerId),
        isNull(sessions.endedAt),
        isNotNull(nextActivation),
      ),
    );
};
