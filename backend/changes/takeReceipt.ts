import type { Database } from '../db/database';
import { editReceipts } from '../db/models/editReceipts';

/** Records an edit's device and sequence. False if that pair was seen before. */
export const takeReceipt = async (
  tx: Database,
  { ownerId, sessionId }: { ownerId: string; sessionId: string },
  { deviceId, sequence }: { deviceId?: string; sequence?: number },
) => {
  if (deviceId === undefined || sequence === undefined) return true;
  const added = await tx
    .insert(editReceipts)
    .values({ ownerId, sessionId, deviceId, sequence })
    .onConflictDoNothing()
    .returning({ sequence: editReceipts.sequence });
  return added.length > 0;
};
