import { and, asc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { linkPhotos } from '../db/models/links';
import { photos } from '../db/models/photos';
import { photoFileName } from './fileNames';
import type { LiveLink } from './liveLinkFinder';

/** A link's photos as files to download, in the order taken; or just the one asked for. */
export const listLinkFiles = async (
  db: Database,
  link: LiveLink,
  onlyPhotoId?: string,
) => {
  const rows = await db
    .select({
      id: photos.id,
      position: linkPhotos.position,
      takenAt: photos.takenAt,
      bytes: photos.bytes,
      crc32: photos.crc32,
    })
    .from(linkPhotos)
    .innerJoin(photos, eq(photos.id, linkPhotos.photoId))
    .where(
      and(
        eq(linkPhotos.linkId, link.id),
        onlyPhotoId ? eq(linkPhotos.photoId, onlyPhotoId) : undefined,
      ),
    )
    .orderBy(asc(linkPhotos.position));
  return rows.map((row) => ({ ...row, name: photoFileName(link, row) }));
};
