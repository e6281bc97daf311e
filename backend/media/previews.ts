import { longEdge } from '@work-photos/shared/limits';
import pLimit from 'p-limit';
import type { MediaStore } from './mediaStore';
import { inWholeFrameSlot, openJpeg } from './pixelWork';

const beingMade = new Map<string, Promise<Buffer | null>>();

// The backlog waits here, so that an upload or a viewer is never behind all of it.
const inBacklog = pLimit(inWholeFrameSlot.concurrency + 1);

// Optimised coding would save a few percent of the bytes, for a quarter more time and more memory.
const shrinkToPreview = (original: Buffer) =>
  openJpeg(original)
    .resize(longEdge.preview, longEdge.preview, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'cubic',
    })
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();

const makePreview = async (media: MediaStore, storageKey: string) => {
  const preview = await inWholeFrameSlot(async () => {
    const original = await media.read(storageKey, 'original');
    return original && shrinkToPreview(original);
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
