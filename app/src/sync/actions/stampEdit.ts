import { toIso } from '@work-photos/shared/durations';
import { stampAfter } from '@work-photos/shared/rules/lastWriteWins';
import { baseSession } from '../reading/sessionFields';
import type { Records } from '../records/openRecords';

/** Now, or just after the latest of the given times if a wrong clock would put it before one. */
export const stampAfterAll = (
  nowMs: number,
  times: (string | null | undefined)[],
) =>
  times.reduce<string>(
    (stamp, time) => (time ? stampAfter(Date.parse(stamp), time) : stamp),
    toIso(nowMs),
  );

/** A stamp later than every version of a session's field that this device has seen or made. */
export const stampEdit = (
  records: Records,
  sessionId: string,
  field: 'title' | 'address' | 'notes' | 'endedAt',
  nowMs = records.clock.now(),
) =>
  stampAfterAll(nowMs, [
    baseSession(records, sessionId)?.[`${field}UpdatedAt`],
    records.outbox.latest(sessionId, field)?.updatedAt,
  ]);
