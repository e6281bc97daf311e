import { Refusal } from '@work-photos/shared/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { users } from '../db/models/users';

/**
 * Runs a write under its account's lock and next revision. Writes therefore
 * commit in the order of their revisions, which the change feed relies on.
 */
export const writeAccount = <Result>(
  { db }: Services,
  ownerId: string,
  write: (tx: Database, revision: number) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    const [account] = await tx
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(and(eq(users.id, ownerId), isNull(users.deletionRequestedAt)))
      .returning({ revision: users.revision });
    if (!account) throw new Refusal('not_signed_in');
    return write(tx, account.revision);
  });
