import { limits } from '@work-photos/shared/limits';
import pLimit from 'p-limit';
import sharp, { type SharpOptions } from 'sharp';

// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);

/** An upload is read into memory only inside one of these slots, however many wait. */
export const inCheckSlot = pLimit(2);

/** A preview, a turn or a progressive picture takes 20 to 75 MB at 12 megapixels, so these set the server's peak. */
export const inWholeFrameSlot = pLimit(4);

/** A file's path or its content. */
export type JpegSource = string | Buffer;

export const openJpeg = (jpeg: JpegSource, options?: SharpOptions) =>
  sharp(jpeg, {
    failOn: 'truncated',
    limitInputPixels: limits.photoPixels,
    ...options,
  });
