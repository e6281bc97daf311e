import { Refusal } from '@work-photos/shared/errors';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { links } from '../db/models/links';
import { sessions } from '../db/models/sessions';
import { isLive } from './isLive';
import { publicTitle } from './publicTitle';

export const findLiveLink = async (
  { db, now }: Services,
  by: { token: string } | { id: string },
) => {
  const match = 'token' in by ? eq(links.token, by.token) : eq(links.id, by.id);
  const [link] = await db
    .select({
      id: links.id,
      expiresAt: links.expiresAt,
      title: publicTitle,
      timeZone: sessions.timeZone,
      startedAt: sessions.startedAt,
    })
    .from(links)
    .innerJoin(sessions, eq(sessions.id, links.sessionId))
    .where(and(match, isLive(now())));
  if (!link) throw new Refusal('link_unavailable');
  return link;
};

/** All that a recipient may learn of a link and its session. */
export type LiveLink = Awaited<ReturnType<typeof findLiveLink>>;
