import { and, asc, eq, gt, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import type { Database } from '../db/database';
import { linkPhotos } from '../db/models/links';
import { photos } from '../db/models/photos';
import { liveLinkFinder } from './liveLinkFinder';

const PAGE_SIZE = 500;

const prepareTiles = (db: Database) =>
  db
    .select({
      id: photos.id,
      position: linkPhotos.position,
      width: photos.width,
      height: photos.height,
      bytes: photos.bytes,
      caption: photos.caption,
      takenAt: photos.takenAt,
    })
    .from(linkPhotos)
    .innerJoin(photos, eq(photos.id, linkPhotos.photoId))
    .where(
      and(
        eq(linkPhotos.linkId, sql.placeholder('linkId')),
        gt(linkPhotos.position, sql.placeholder('after')),
      ),
    )
    .orderBy(asc(linkPhotos.position))
    .limit(PAGE_SIZE)
    .prepare('link_tiles');

const readTotals = (db: Database, linkId: string, after: number) =>
  db
    .select({
      photoCount: sql`count(*)`.mapWith(Number),
      earlierCount:
        sql`count(*) filter (where ${linkPhotos.position} <= ${after})`.mapWith(
          Number,
        ),
      totalBytes: sql`sum(${photos.bytes})`.mapWith(Number),
    })
    .from(linkPhotos)
    .innerJoin(photos, eq(photos.id, linkPhotos.photoId))
    .where(eq(linkPhotos.linkId, linkId));

/** Gives a function that reads a live link with its totals, and one page of its photos: those past the position `after`. */
export const linkPageReader = (services: Services) => {
  const { db } = services;
  const findLink = liveLinkFinder(services, 'token');
  const tiles = prepareTiles(db);

  return async (token: string, after: number) => {
    const link = await findLink(token);
    const rows = await tiles.execute({ linkId: link.id, after });
    const isWholeLink = after === 0 && rows.length < PAGE_SIZE;
    const [totals] = isWholeLink ? [] : await readTotals(db, link.id, after);
    const { photoCount, earlierCount, totalBytes } = totals ?? {
      photoCount: rows.length,
      earlierCount: 0,
      totalBytes: rows.reduce((sum, { bytes }) => sum + bytes, 0),
    };
    const hasMore = earlierCount + rows.length < photoCount;
    return {
      link,
      photos: rows,
      photoCount,
      earlierCount,
      totalBytes,
      nextAfter: hasMore ? rows.at(-1)?.position : undefined,
    };
  };
};
