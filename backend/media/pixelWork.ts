import { availableParallelism } from 'node:os';
import { limits } from '@work-photos/shared/limits';
import pLimit from 'p-limit';
import sharp, { type SharpOptions } from 'sharp';

// No picture is opened twice, so a cache would only hold memory.
sharp.cache(false);

export const PIXEL_JOBS = Math.min(4, availableParallelism());

/** A picture is read into memory only inside one of these few slots, however many uploads wait. */
export const inPixelSlot = pLimit(PIXEL_JOBS);

/** Turning a picture, or decoding a progressive one, holds all of its pixels at once. */
export const inWholeFrameSlot = pLimit(2);

export const openJpeg = (
  jpeg: Buffer,
  failOn: SharpOptions['failOn'] = 'truncated',
) => sharp(jpeg, { failOn, limitInputPixels: limits.photoPixels });
