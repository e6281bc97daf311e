import type { Services } from '../boot/services';
import { inBacklogSlot, inDecoderSlot } from './jpeg/decoderSlots';
import { shrinkToPreview } from './jpeg/shrinkToPreview';
import type { MediaStore } from './mediaStore';

const beingMade = new Map<string, Promise<Buffer | null>>();

const makePreview = async (media: MediaStore, storageKey: string) => {
  const preview = await inDecoderSlot(async () => {
    try {
      return await shrinkToPreview(media.sourceOf(storageKey, 'original'));
    } catch (error) {
      if ((await media.lengthOf(storageKey, 'original')) === null) return null;
      throw error;
    }
  });
  // A preview that cannot be kept, as on a full disk, must not stop a photo from being seen.
  if (preview) await media.addPreview(storageKey, preview).catch(() => {});
  return preview;
};

/** The stored preview, or one made now. Null when the photo is gone, or the server has closed every connection. */
export const previewOf = async (
  { media, running }: Services,
  storageKey: string,
) => {
  const stored = await media.read(storageKey, 'preview');
  if (stored || running.isStopping()) return stored;
  const making =
    beingMade.get(storageKey) ??
    running
      .track(makePreview(media, storageKey))
      .finally(() => beingMade.delete(storageKey));
  beingMade.set(storageKey, making);
  return making;
};

export const queuePreview = (services: Services, storageKey: string) =>
  inBacklogSlot(async () => void (await previewOf(services, storageKey)));
