import { sameItems } from '../equality';
import type { Records } from '../records/openRecords';
import {
  byTimeTaken,
  hasFailed,
  type PendingPhoto,
} from '../records/PendingPhotos';
import type { PhotoListView, PhotoView } from '../views';
import { isListCurrent } from './isListCurrent';
import { photoSource } from './photoSource';

const uploadState = (
  { activity }: Records,
  photo: PendingPhoto | undefined,
): PhotoView['uploadState'] => {
  if (!photo) return 'uploaded';
  if (activity.uploadProgress.has(photo.photoId)) return 'uploading';
  return hasFailed(photo) ? 'failed' : 'queued';
};

const samePhoto = (a: PhotoView, b: PhotoView) =>
  (['takenAt', 'caption', 'uploadState', 'cause'] as const).every(
    (field) => a[field] === b[field],
  ) &&
  a.source.local?.thumbnail.part === b.source.local?.thumbnail.part &&
  a.source.local?.thumbnail.folder === b.source.local?.thumbnail.folder;

/** A session's uploaded, kept and pending photos as one list. */
export const livePhotoList = (records: Records, sessionId: string) => {
  const { outbox, pending, saved, photoLists, cache } = records;
  let shown = new Map<string, PhotoView>();

  const compute = (): PhotoListView => {
    const known = new Map<string, { takenAt: string; caption?: string }>();
    for (const photo of [
      ...saved.inSession(sessionId),
      ...pending.inSession(sessionId),
    ])
      known.set(photo.photoId, photo);
    const listed = photoLists.get(sessionId)?.photos;
    listed?.forEach((photo, photoId) => known.set(photoId, photo));
    for (const { photoId } of outbox.changes(sessionId, 'deletePhoto'))
      known.delete(photoId);
    const captions = new Map(
      outbox
        .changes(sessionId, 'caption')
        .map(({ photoId, value }) => [photoId, value]),
    );

    const photos = [...known].map(([id, { takenAt, caption = '' }]) => {
      const waiting = pending.get(id);
      const photo: PhotoView = {
        id,
        sessionId,
        takenAt,
        caption: captions.get(id) ?? caption,
        source: photoSource(records, id),
        uploadState: uploadState(records, waiting),
        cause: waiting?.cause ?? null,
      };
      const earlier = shown.get(id);
      return earlier && samePhoto(earlier, photo) ? earlier : photo;
    });
    shown = new Map(photos.map((photo) => [photo.id, photo]));
    return {
      photos: photos.sort(
        (a, b) => byTimeTaken(a, b) || (a.id < b.id ? -1 : 1),
      ),
      complete:
        isListCurrent(records, sessionId) ||
        (listed?.size ?? 0) >= (cache.get(sessionId)?.photoCount ?? 0),
    };
  };

  return records.topics.live(
    [`photos:${sessionId}`],
    compute,
    (a, b) => a.complete === b.complete && sameItems(a.photos, b.photos),
  );
};
