import { Refusal } from '@work-photos/shared/errors';
import { eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { photos } from '../db/models/photos';
import { sessions } from '../db/models/sessions';
import { removeFilesNow } from '../photos/removalJournal';
import { rememberDeleted } from './deletedRecords';
import { writeAccount } from './writeAccount';

const tables = { session: sessions, photo: photos };

/**
 * What deleting a session and a photo have in common. `deleteRows` runs only
 * for the owner's own record, and gives the storage keys that it journalled.
 */
export const deleteRecord = async (
  services: Services,
  record: { ownerId: string; kind: keyof typeof tables; id: string },
  deleteRows: (tx: Database, revision: number) => Promise<string[]>,
) => {
  const { ownerId, kind, id } = record;
  const table = tables[kind];
  const keys = await writeAccount(services, ownerId, async (tx, revision) => {
    const [row] = await tx
      .select({ ownerId: table.ownerId })
      .from(table)
      .where(eq(table.id, id));
    if (row) return row.ownerId === ownerId ? deleteRows(tx, revision) : null;
    // The record may still be on its way here, and must not outlive its deletion.
    const isNews = await rememberDeleted(tx, { ...record, revision });
    return isNews ? null : [];
  });
  if (!keys) throw new Refusal(`${kind}_not_found`);
  await removeFilesNow(services, keys);
};
