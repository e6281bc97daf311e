import type { ShareLink } from '@work-photos/shared/schemas/link';
import { linkPaths } from '@work-photos/shared/sharePaths';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { linkPhotos, links } from '../db/models/links';
import { sessions } from '../db/models/sessions';

export interface LinkOwner {
  userId: string;
  /** What the links' addresses begin with. */
  origin: string;
}

/** An owner's links that meet a condition, newest first. */
export const listLinks = async (
  db: Database,
  { userId, origin }: LinkOwner,
  condition: SQL,
): Promise<ShareLink[]> => {
  const rows = await db
    .select({
      ...getTableColumns(links),
      title: sessions.title,
      photoIds: sql<string[]>`array(
        select ${linkPhotos.photoId} from ${linkPhotos}
        where ${linkPhotos.linkId} = ${links.id} order by ${linkPhotos.position}
      )`,
    })
    .from(links)
    .innerJoin(sessions, eq(sessions.id, links.sessionId))
    .where(and(eq(links.ownerId, userId), condition))
    .orderBy(desc(links.createdAt), desc(links.id));
  return rows.map((row) => ({
    ...row,
    url: origin + linkPaths(row.token).page,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
  }));
};
