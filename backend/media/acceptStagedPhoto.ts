import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { acceptJpeg } from './acceptJpeg';
import type { StagedPhoto } from './mediaStore';
import { inCheckSlot } from './pixelWork';

/** Checks an upload's two files, leaves them staged as they will be stored, and measures the photo. */
export const acceptStagedPhoto = (staged: StagedPhoto, sha256: string) =>
  inCheckSlot(async () => {
    const [sentPhoto, sentThumbnail] = await Promise.all([
      staged.read('original'),
      staged.read('thumbnail'),
    ]);
    if (sentThumbnail.length > limits.thumbnailBytes)
      throw new Refusal('too_large', 'A thumbnail can be at most 1 MB');
    if (createHash('sha256').update(sentPhoto).digest('hex') !== sha256)
      throw new Refusal(
        'damaged_photo',
        'The photo arrived damaged: its checksum does not match',
      );

    const { content, width, height } = await acceptJpeg(sentPhoto, 'photo');
    const thumbnail = await acceptJpeg(sentThumbnail, 'thumbnail');
    if (content !== sentPhoto) await staged.write('original', content);
    if (thumbnail.content !== sentThumbnail)
      await staged.write('thumbnail', thumbnail.content);
    return { width, height, bytes: content.length, crc32: crc32(content) };
  });
