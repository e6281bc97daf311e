import { longEdge } from '@work-photos/shared/limits';
import type { Records } from '../records/openRecords';

/**
 * Makes the two files that are uploaded. The shot is deleted before any upload,
 * so the bytes that were sent once are never made again differently.
 */
export const preparePhoto = (
  { pending, device: { files } }: Records,
  photoId: string,
) =>
  pending.alone(photoId, async () => {
    const photo = pending.get(photoId);
    if (!photo) return;
    const [shot, compressed] = [
      pending.file(photo, 'shot'),
      pending.file(photo, 'photo'),
    ];
    if (photo.stage === 'shot')
      await files.compress(shot, compressed, longEdge.original);
    await files.compress(
      compressed,
      pending.file(photo, 'thumbnail'),
      longEdge.thumbnail,
    );
    await files.remove(shot);
    pending.update(photoId, { stage: 'thumbnail' });
  });
