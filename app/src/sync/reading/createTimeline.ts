import { autoEndTime } from '@work-photos/shared/rules/autoEnd';
import type { Records } from '../records/openRecords';
import { sessionFields, type SessionFields } from './sessionFields';

const latestFirst =
  (time: 'startedAt' | 'activatedAt') =>
  (a: SessionFields, b: SessionFields) =>
    a[time] > b[time] || (a[time] === b[time] && a.id > b.id) ? -1 : 1;

export const lastPhotoTime = ({ cache, pending }: Records, sessionId: string) =>
  pending
    .inSession(sessionId)
    .reduce(
      (last, { takenAt }) => (last && last > takenAt ? last : takenAt),
      cache.get(sessionId)?.lastPhotoAt ?? null,
    );

const layOut = (records: Records) => {
  const { cache, outbox, clock, activity } = records;
  const ids = new Set([
    ...cache.all().map(({ id }) => id),
    ...outbox.all().map(({ sessionId }) => sessionId),
  ]);
  const sessions = [...ids]
    .flatMap((id) => sessionFields(records, id) ?? [])
    .sort(latestFirst('activatedAt'));
  const openedAt = Math.min(clock.correct(activity.openedAt), clock.now());

  /** Sessions that had been idle too long when the app opened, with their last activity. */
  const lapsed = new Map<string, string>();
  /** Sessions that a later activation ends, as the server will also find. */
  const superseded = new Map<string, string>();
  let activeId: string | null = null;
  for (const [index, { id, activatedAt, endedAt }] of sessions.entries()) {
    if (endedAt !== null) continue;
    const idleSince = autoEndTime(
      { activatedAt, lastPhotoAt: lastPhotoTime(records, id) },
      openedAt,
    );
    const next = sessions[index - 1];
    if (idleSince) lapsed.set(id, idleSince);
    else if (next) superseded.set(id, next.activatedAt);
    else activeId = id;
  }
  return {
    activeId,
    lapsed,
    superseded,
    lastActivation: sessions[0]?.activatedAt ?? null,
    newestFirst: sessions.sort(latestFirst('startedAt')).map(({ id }) => id),
  };
};

/** The order of all sessions, and which one is active. */
export const createTimeline = (records: Records) =>
  records.topics.live(['timeline'], () => layOut(records), Object.is);

export type Timeline = ReturnType<typeof createTimeline>;
