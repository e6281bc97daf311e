import { Refusal } from '@work-photos/shared/errors';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { deletedIds } from '../db/models/deletedIds';
import { sessions } from '../db/models/sessions';
import { users } from '../db/models/users';

const PAGE_SIZE = 500;

interface Span {
  ownerId: string;
  after: number;
  upTo: number;
}

const within = (
  table: typeof sessions | typeof deletedIds,
  { ownerId, after, upTo }: Span,
) =>
  and(
    eq(table.ownerId, ownerId),
    table === deletedIds ? eq(deletedIds.kind, 'session') : undefined,
    gt(table.revision, after),
    lte(table.revision, upTo),
  );

/** Null for a cursor of another epoch. */
const revisionIn = (cursor: string | undefined, epoch: string) => {
  if (!cursor) return 0;
  const [, revision, itsEpoch] = /^(\d{1,15})\.(.+)$/.exec(cursor) ?? [];
  if (!revision) throw new Refusal('invalid_input', 'The cursor is not valid');
  return itsEpoch === epoch ? Number(revision) : null;
};

/** A page ends on a revision and not on a row, so that it never splits a write. */
const endOfPage = async (db: Database, span: Span) => {
  let { upTo } = span;
  for (const table of [sessions, deletedIds]) {
    const [last] = await db
      .select({ revision: table.revision })
      .from(table)
      .where(within(table, { ...span, upTo }))
      .orderBy(table.revision)
      .offset(PAGE_SIZE - 1)
      .limit(1);
    upTo = last?.revision ?? upTo;
  }
  return upTo;
};

const readPage = async (db: Database, unread: Span) => {
  if (unread.after === unread.upTo)
    return { upTo: unread.upTo, changed: [], deleted: [] };
  const page = { ...unread, upTo: await endOfPage(db, unread) };
  const changed = await db
    .select()
    .from(sessions)
    .where(within(sessions, page))
    .orderBy(sessions.revision);
  const deleted = await db
    .select({ id: deletedIds.id })
    .from(deletedIds)
    .where(within(deletedIds, page))
    .orderBy(deletedIds.revision);
  return { upTo: page.upTo, changed, deleted };
};

/**
 * The account's revision is read first and bounds the page. A write that commits
 * meanwhile has a higher one, so it falls to the next page and is never skipped.
 */
export const readChanges = async (
  { db, epoch }: Services,
  ownerId: string,
  cursor: string | undefined,
) => {
  const seen = revisionIn(cursor, epoch);
  const [user] = await db.select().from(users).where(eq(users.id, ownerId));
  if (!user) throw new Refusal('not_signed_in');

  // A cursor from the future means that the database was put back by hand.
  const restarted = seen === null || seen > user.revision;
  const { upTo, changed, deleted } = await readPage(db, {
    ownerId,
    after: restarted ? 0 : seen,
    upTo: user.revision,
  });
  return {
    user,
    restarted,
    sessions: changed,
    deletedSessionIds: deleted.map(({ id }) => id),
    cursor: `${upTo}.${epoch}`,
    more: upTo < user.revision,
  };
};
