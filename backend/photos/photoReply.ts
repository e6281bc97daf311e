import type { Photo, PhotoRecord } from '@work-photos/shared/schemas/photo';
import type { PhotoRow } from '../db/models/photos';
import type { MediaPasses } from './mediaPasses';

export const photoRecordOf = (row: PhotoRow): PhotoRecord => {
  const { storageKey, crc32, revision, ...shown } = row;
  return {
    ...shown,
    takenAt: row.takenAt.toISOString(),
    captionUpdatedAt: row.captionUpdatedAt.toISOString(),
  };
};

export const photoReply = (row: PhotoRow, passes: MediaPasses): Photo => ({
  ...photoRecordOf(row),
  uploadState: 'uploaded',
  urls: passes.urlsOf(row.id),
});
