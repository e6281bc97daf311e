import { toIso } from '@work-photos/shared/durations';
import { and, eq, sql } from 'drizzle-orm';
import type { Services } from '../boot/services';
import { linkPhotos, links } from '../db/models/links';
import { photos } from '../db/models/photos';
import { batchByTick } from './batchByTick';
import { isLive } from './isLive';

interface Wanted {
  linkId: string;
  photoId: string;
}

/** Finds a photo's file if a live link holds it. Every thumbnail passes through here. */
export const sharedPhotoFinder = ({ db, now }: Services) => {
  const query = db
    .select({
      linkId: linkPhotos.linkId,
      photoId: linkPhotos.photoId,
      storageKey: photos.storageKey,
    })
    .from(linkPhotos)
    .innerJoin(links, eq(links.id, linkPhotos.linkId))
    .innerJoin(photos, eq(photos.id, linkPhotos.photoId))
    .where(
      and(
        sql`${linkPhotos.photoId} = any(${sql.placeholder('photoIds')})`,
        sql`${linkPhotos.linkId} = any(${sql.placeholder('linkIds')})`,
        isLive(sql.placeholder('now')),
      ),
    )
    .prepare('shared_photos');

  return batchByTick(async (wanted: readonly Wanted[]) => {
    const rows = await query.execute({
      photoIds: [...new Set(wanted.map(({ photoId }) => photoId))],
      linkIds: [...new Set(wanted.map(({ linkId }) => linkId))],
      now: toIso(now()),
    });
    const keyOf = ({ linkId, photoId }: Wanted) => linkId + photoId;
    const found = new Map(rows.map((row) => [keyOf(row), row.storageKey]));
    return wanted.map((key) => found.get(keyOf(key)));
  });
};
