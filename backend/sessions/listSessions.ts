import { Refusal } from '@work-photos/shared/errors';
import { searchWords } from '@work-photos/shared/rules/search';
import { idField } from '@work-photos/shared/schemas/fields';
import type { SessionQuery } from '@work-photos/shared/schemas/session';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { sessions, type SessionRow } from '../db/models/sessions';

const cursorParts = z.tuple([z.iso.datetime().regex(/^[1-9]/), idField]);

const cursorAfter = ({ startedAt, id }: SessionRow) =>
  Buffer.from(`${startedAt.toISOString()} ${id}`).toString('base64url');

const olderThan = (cursor: string) => {
  const { data } = cursorParts.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!data) throw new Refusal('invalid_input', 'The cursor is not valid');
  const [startedAt, id] = data;
  return sql`(${sessions.startedAt}, ${sessions.id}) < (${new Date(startedAt).toISOString()}::timestamptz, ${id}::uuid)`;
};

/** One page, newest first. The cursor names a place in that order, so new sessions shift nothing. */
export const listSessions = async (
  db: Database,
  ownerId: string,
  { q, from, to, cursor, limit }: SessionQuery,
) => {
  const found = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.ownerId, ownerId),
        from ? gte(sessions.siteDay, from) : undefined,
        to ? lte(sessions.siteDay, to) : undefined,
        cursor ? olderThan(cursor) : undefined,
        ...[...new Set(searchWords(q))].map(
          (word) => sql`strpos(${sessions.searchText}, ${word}) > 0`,
        ),
      ),
    )
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(limit + 1);
  const last = found.length > limit && found[limit - 1];
  return {
    sessions: found.slice(0, limit),
    nextCursor: last ? cursorAfter(last) : null,
  };
};
