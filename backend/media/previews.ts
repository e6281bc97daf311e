import { longEdge } from '@work-photos/shared/limits';
import pLimit from 'p-limit';
import type { MediaStore } from './mediaStore';
import { inPixelSlot, openJpeg, PIXEL_JOBS } from './pixelWork';

const beingMade = new Map<string, Promise<Buffer | null>>();

// The backlog waits here, so that an upload or a viewer is never behind all of it.
const inBacklog = pLimit(PIXEL_JOBS);

const makePreview = async (media: MediaStore, storageKey: string) => {
  const preview = await inPixelSlot(async () => {
    const original = await media.read(storageKey, 'original');
    return (
      original &&
      openJpeg(original)
        .resize(longEdge.preview, longEdge.preview, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({ quality: 80 })
        .toBuffer()
    );
  });
  // A disk that is full must not stop a photo from being seen.
  if (preview) await media.addPreview(storageKey, preview).catch(() => {});
  return preview;
};

/** The stored preview, or one made now. Null when the photo is gone. */
export const previewOf = async (media: MediaStore, storageKey: string) => {
  const stored = await media.read(storageKey, 'preview');
  if (stored) return stored;
  const making =
    beingMade.get(storageKey) ??
    makePreview(media, storageKey).finally(() => beingMade.delete(storageKey));
  beingMade.set(storageKey, making);
  return making;
};

export const queuePreview = (media: MediaStore, storageKey: string) =>
  inBacklog(async () => void (await previewOf(media, storageKey)));
