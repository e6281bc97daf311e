import { MINUTE } from '@work-photos/shared/durations';
import type { Changes } from '@work-photos/shared/schemas/changes';
import type { Session } from '@work-photos/shared/schemas/session';
import type { RecordCalls } from '../../api/recordCalls';
import { bestEffort } from '../bestEffort';
import type { Records } from '../records/openRecords';
import { acceptDeletion } from '../rescue/deletedSession';
import { recreateSession } from '../rescue/recreateSession';

// A pass lasts an hour. Each new one changes every image's URL, so it is not taken sooner than needed.
const PASS_RENEWAL = 30 * MINUTE;

const renewMediaPass = (
  { activity, clock, topics }: Records,
  value: string,
) => {
  if (
    activity.mediaPass &&
    Math.abs(clock.now() - activity.mediaPass.receivedAt) < PASS_RENEWAL
  )
    return;
  activity.mediaPass = { value, receivedAt: clock.now() };
  topics.touch('status');
};

/** A server restored from a backup may lack notes that this device still has. */
const resendLostNotes = async (
  { cache, outbox }: Records,
  restored: Session,
) => {
  const known = cache.get(restored.id);
  if (
    !known?.stale ||
    known.notesUpdatedAt <= restored.notesUpdatedAt ||
    outbox.latest(known.id, 'notes')
  )
    return;
  await outbox.add(known.id, {
    kind: 'notes',
    value: known.notes,
    updatedAt: known.notesUpdatedAt,
    base: null,
  });
};

const applyPage = async (records: Records, page: Changes) => {
  const { cache, photoLists, deleted, topics } = records;
  if (page.restarted) {
    cache.markStale();
    await Promise.all(
      photoLists.sessionIds().map((sessionId) => photoLists.outdate(sessionId)),
    );
  }
  await Promise.all(
    page.sessions.map((session) => resendLostNotes(records, session)),
  );
  for (const session of page.sessions)
    if (!deleted.has(session.id)) cache.put(session);
  await Promise.all(
    page.deletedSessionIds.map((sessionId) =>
      acceptDeletion(records, sessionId),
    ),
  );

  const moved = page.cursor !== cache.position?.cursor;
  if (moved && !page.more) {
    for (const { id, stale } of cache.all())
      if (stale) await recreateSession(records, id);
  }
  cache.setUser(page.user);
  renewMediaPass(records, page.mediaPass);
  cache.position = {
    cursor: page.cursor,
    caughtUp: !page.more || Boolean(cache.position?.caughtUp),
  };
  topics.touch('status');
  await bestEffort(cache.save());
};

/** Reads one page of the change feed, and tells which sessions changed and whether there is more. */
export const pullChanges = async (records: Records, api: RecordCalls) => {
  const page = await api.changes(records.cache.position?.cursor ?? null);
  await applyPage(records, page);
  return { more: page.more, sessionIds: page.sessions.map(({ id }) => id) };
};

export type PulledPage = Awaited<ReturnType<typeof pullChanges>>;
