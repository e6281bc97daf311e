import { toIso } from '../durations';

/** A field's value, and when it was written, as a UTC ISO time with milliseconds. */
export interface Stamped {
  value: string | null;
  updatedAt: string;
}

/** The later write wins. On a tie the greater value does, so that the order of arrival never matters. */
const editWins = (edit: Stamped, current: Stamped) =>
  edit.updatedAt === current.updatedAt
    ? (edit.value ?? '') > (current.value ?? '')
    : edit.updatedAt > current.updatedAt;

/** The stamp of an edit made now: always later than the version that it changes. */
export const stampAfter = (nowMs: number, changedVersion: string) =>
  toIso(Math.max(nowMs, Date.parse(changedVersion) + 1));

export const notAfter = (time: string, nowMs: number) =>
  toIso(Math.min(Date.parse(time), nowMs));

/** Gives the version that stands after an edit reaches the server, where a future stamp counts as now. */
export const settleEdit = <Version extends Stamped>(
  edit: Version,
  current: Version,
  nowMs: number,
) => {
  const inFuture = Date.parse(edit.updatedAt) > nowMs;
  const received = inFuture
    ? { ...edit, updatedAt: stampAfter(nowMs, current.updatedAt) }
    : edit;
  const won = editWins(received, current);
  return won
    ? { won, winner: received, loser: current }
    : { won, winner: current, loser: received };
};
