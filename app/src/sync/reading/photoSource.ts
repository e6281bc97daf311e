import type { Records } from '../records/openRecords';
import { fullSizePart } from '../records/PendingPhotos';
import type { PhotoSource } from '../views';

export const photoSource = (
  { pending, saved }: Records,
  photoId: string,
): PhotoSource => {
  const waiting = pending.get(photoId);
  if (waiting) {
    const full = pending.file(waiting, fullSizePart(waiting));
    return {
      photoId,
      local: { thumbnail: pending.file(waiting, waiting.stage), full },
    };
  }
  const copy = saved.get(photoId);
  return {
    photoId,
    local: copy
      ? {
          thumbnail: saved.file(copy, 'thumbnail'),
          full: saved.file(copy, 'photo'),
        }
      : null,
  };
};
