import { longEdge } from '@work-photos/shared/limits';
import { openJpeg, type JpegSource } from './pixelWork';

/**
 * Decoding at half size saves a quarter of the time. sharp chooses it only
 * from three times the target up, so this asks libvips through the file's name.
 */
const atHalfSizeIfEnough = async (original: JpegSource) => {
  // libvips finds no options behind a quotation mark.
  if (typeof original !== 'string' || /['"]/.test(original)) return original;
  const { width, height } = await openJpeg(original).metadata();
  const scale = Math.max(width, height) / longEdge.preview;
  const halves = scale >= 2 && scale < 3 && Math.min(width, height) > 1;
  return halves ? `${original}[shrink=2]` : original;
};

// Optimised coding would save a few percent of the bytes, for a quarter more time and more memory.
export const shrinkToPreview = async (original: JpegSource) =>
  openJpeg(await atHalfSizeIfEnough(original))
    .resize(longEdge.preview, longEdge.preview, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'cubic',
    })
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();
