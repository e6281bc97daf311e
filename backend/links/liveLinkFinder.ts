import { toIso } from '@work-photos/shared/durations';
import { Refusal } from '@work-photos/shared/errors';
import { and, eq, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { links } from '../db/models/links';
import { sessions } from '../db/models/sessions';
import { isLive } from './isLive';
import { publicTitle } from './publicTitle';

/** Gives a function that finds a link by its token or its id, and refuses one that has ended. */
export const liveLinkFinder = ({ db, now }: Services, by: 'token' | 'id') => {
  const query = db
    .select({
      id: links.id,
      expiresAt: links.expiresAt,
      title: publicTitle,
      timeZone: sessions.timeZone,
      startedAt: sessions.startedAt,
    })
    .from(links)
    .innerJoin(sessions, eq(sessions.id, links.sessionId))
    .where(
      and(
        eq(links[by], sql.placeholder('key')),
        isLive(sql.placeholder('now')),
      ),
    )
    .prepare(`live_link_by_${by}`);

  return async (key: string) => {
    const [link] = await query.execute({ key, now: toIso(now()) });
    if (!link) throw new Refusal('link_unavailable');
    return link;
  };
};

/** All that a recipient may learn of a link and its session. */
export type LiveLink = Awaited<ReturnType<ReturnType<typeof liveLinkFinder>>>;
