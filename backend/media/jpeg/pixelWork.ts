import { limits } from '@work-photos/shared/limits';
import pLimit from 'p-limit';
import sharp, { type SharpOptions } from 'sharp';

// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);

/** An upload is read into memory only inside one of these slots, however many wait. */
export const inCheckSlot = pLimit(2);

/** Each decoder that has run at once keeps some 60 MB, so these set the server's peak. */
export const inDecoderSlot = pLimit(5);

/** A file's path or its content. */
export type JpegSource = string | Buffer;

export const openJpeg = (jpeg: JpegSource, options?: SharpOptions) =>
  sharp(jpeg, {
    failOn: 'truncated',
    limitInputPixels: limits.photoPixels,
    ...options,
  });
