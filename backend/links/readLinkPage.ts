import { and, asc, eq, gt, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { linkPhotos } from '../db/models/links';
import { photos } from '../db/models/photos';
import { findLiveLink } from './findLiveLink';

const PAGE_SIZE = 500;

/** A live link with its totals, and one page of its photos: those past the position `after`. */
export const readLinkPage = async (
  services: Services,
  token: string,
  after: number,
) => {
  const { db } = services;
  const link = await findLiveLink(services, { token });
  const held = eq(linkPhotos.linkId, link.id);
  const rows = await db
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
    .where(and(held, gt(linkPhotos.position, after)))
    .orderBy(asc(linkPhotos.position))
    .limit(PAGE_SIZE);

  const isWholeLink = after === 0 && rows.length < PAGE_SIZE;
  const [totals] = isWholeLink
    ? []
    : await db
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
        .where(held);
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
