import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { acceptJpeg } from './jpeg/acceptJpeg';
import { inCheckSlot } from './jpeg/decoderSlots';
import type { StagedPhoto } from './mediaStore';

const acceptPhoto = (staged: StagedPhoto, sha256: string) =>
  staged.borrow('original', async (sent) => {
    if (createHash('sha256').update(sent).digest('hex') !== sha256)
      throw new Refusal(
        'damaged_photo',
        'The photo arrived damaged: its checksum does not match',
      );
    const { content, width, height } = await acceptJpeg(sent, 'photo');
    if (content !== sent) await staged.write('original', content);
    return { width, height, bytes: content.length, crc32: crc32(content) };
  });

const acceptThumbnail = (staged: StagedPhoto) =>
  staged.borrow('thumbnail', async (sent) => {
    if (sent.length > limits.thumbnailBytes)
      throw new Refusal('too_large', 'A thumbnail can be at most 1 MB');
    const { content } = await acceptJpeg(sent, 'thumbnail');
    if (content !== sent) await staged.write('thumbnail', content);
  });

/** Checks an upload's two files, leaves them staged as they will be stored, and measures the photo. */
export const acceptStagedPhoto = (staged: StagedPhoto, sha256: string) =>
  inCheckSlot(async () => {
    // A refusal waits for both, so that neither writes to a folder that is being discarded.
    const [photo, thumbnail] = await Promise.allSettled([
      acceptPhoto(staged, sha256),
      acceptThumbnail(staged),
    ]);
    if (photo.status === 'rejected') throw photo.reason;
    if (thumbnail.status === 'rejected') throw thumbnail.reason;
    return photo.value;
  });
