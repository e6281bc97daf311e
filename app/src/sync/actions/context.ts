import type { z } from 'zod';
import type { Connection } from '../../api/Connection';
import type { RecordCalls } from '../../api/recordCalls';
import type { Timeline } from '../reading/createTimeline';
import type { Change } from '../records/edits';
import type { Records } from '../records/openRecords';
import type { SyncLoop } from '../transfer/SyncLoop';
import type { UploadQueue } from '../transfer/UploadQueue';

export interface ActionContext {
  records: Records;
  timeline: Timeline;
  api: RecordCalls;
  connection: Connection;
  loop: SyncLoop;
  queue: UploadQueue;
}

const typedKinds = ['title', 'address', 'notes', 'caption'];

/** Shows an edit at once and starts sending it. Resolves when it is on the device's disk. */
export const submit = (
  { records, loop }: ActionContext,
  sessionId: string,
  change: Change,
) => {
  const written = records.outbox.add(sessionId, change);
  if (typedKinds.includes(change.kind)) loop.runAfterTyping();
  else void loop.run();
  return written;
};

/** Refuses here, with the server's own words, what the server would refuse later. */
export const checked = (field: z.ZodType<string>, typed: string) => {
  const result = field.safeParse(typed);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return result.data;
};
