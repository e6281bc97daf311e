import { limits } from '@work-photos/shared/limits';
import sharp, { type SharpOptions } from 'sharp';

// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);

/** A file's path or its content. */
export type JpegSource = string | Buffer;

export const openJpeg = (jpeg: JpegSource, options?: SharpOptions) =>
  sharp(jpeg, {
    failOn: 'truncated',
    limitInputPixels: limits.photoPixels,
    ...options,
  });
