import { toIso } from '@work-photos/shared/durations';
import { stampAfter } from '@work-photos/shared/rules/lastWriteWins';
import { baseSession } from '../reading/sessionFields';
import { sessionOrigin, type SessionOrigin } from '../records/edits';
import type { Records } from '../records/openRecords';

/** For work whose session the device no longer knows, as after a phone is restored from a backup. */
export const unknownOrigin = (
  { pending, clock, device }: Records,
  sessionId: string,
): SessionOrigin => ({
  title: 'Recovered session',
  address: '',
  lat: null,
  lng: null,
  accuracy: null,
  locationSource: 'manual',
  startedAt: pending.inSession(sessionId)[0]?.takenAt ?? toIso(clock.now()),
  timeZone: device.clock.timeZone(),
});

interface PastSession {
  origin: SessionOrigin;
  notes: string;
  endedAt: string | null;
}

/** Queues a session that began earlier. Its stamps are that old too, so any edit made since wins over it. */
export const queuePastSession = async (
  { outbox }: Records,
  sessionId: string,
  { origin, notes, endedAt }: PastSession,
) => {
  const updatedAt = origin.startedAt;
  const writes = [
    outbox.add(sessionId, { kind: 'create', origin, notes, updatedAt }),
  ];
  if (endedAt && !outbox.latest(sessionId, 'endedAt')) {
    const stamp = stampAfter(Date.parse(endedAt), updatedAt);
    writes.push(
      outbox.add(sessionId, {
        kind: 'endedAt',
        value: endedAt,
        updatedAt: stamp,
      }),
    );
  }
  await Promise.all(writes);
};

/** The server neither has this session nor knows it as deleted, so it is made again from what the device knows. */
export const recreateSession = async (records: Records, sessionId: string) => {
  if (
    records.deleted.has(sessionId) ||
    records.outbox.latest(sessionId, 'create')
  )
    return;
  const known = baseSession(records, sessionId);
  await queuePastSession(records, sessionId, {
    origin: known
      ? sessionOrigin.parse(known)
      : unknownOrigin(records, sessionId),
    notes: known?.notes ?? '',
    endedAt: known?.endedAt ?? null,
  });
  records.cache.remove(sessionId);
  await records.photoLists.outdate(sessionId);
};
