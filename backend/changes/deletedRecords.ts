import { Refusal } from '@work-photos/shared/errors';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { deletedIds } from '../db/models/deletedIds';

type DeletedId = typeof deletedIds.$inferInsert;
type OwnedId = Pick<DeletedId, 'ownerId' | 'kind' | 'id'>;

export const wasDeleted = async (
  db: Database,
  { ownerId, kind, id }: OwnedId,
) =>
  (await db.$count(
    deletedIds,
    and(
      eq(deletedIds.ownerId, ownerId),
      eq(deletedIds.kind, kind),
      eq(deletedIds.id, id),
    ),
  )) > 0;

/** The answer about a record that this owner does not have. */
export const refusalForMissing = async (db: Database, record: OwnedId) =>
  new Refusal(
    `${record.kind}_${(await wasDeleted(db, record)) ? 'deleted' : 'not_found'}`,
  );

/** False if the id was remembered already. */
export const rememberDeleted = async (tx: Database, record: DeletedId) => {
  const added = await tx
    .insert(deletedIds)
    .values(record)
    .onConflictDoNothing()
    .returning({ id: deletedIds.id });
  return added.length > 0;
};
