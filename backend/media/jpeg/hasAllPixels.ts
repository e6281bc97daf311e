import type { JpegLayout } from './jpegSegments';
import { openJpeg } from './openJpeg';

/** Reads all of a JPEG cheaply, and fails at the decoder's first warning. */
export const decodeStrictly = (jpeg: Buffer) =>
  openJpeg(jpeg, { failOn: 'warning', ignoreIcc: true })
    .resize(64, 64, { fit: 'inside' })
    .raw()
    .toBuffer();

// Meaningless pixel data, after each restart marker that a decoder may expect next.
const filler = Buffer.from(
  ['', ...'01234567']
    .map((restart) => `${restart && `ffd${restart}`}00${'5a'.repeat(64)}`)
    .join(''),
  'hex',
);

const redraw = (jpeg: Buffer) =>
  openJpeg(jpeg, { ignoreIcc: true })
    .jpeg({ quality: 100, optimiseCoding: false })
    .toBuffer();

/**
 * Missing pixels are only a warning to the decoder, as are the harmless quirks of some
 * cameras, and a warning's text gets lost when pictures are decoded side by side.
 * What tells them apart is that more data changes only a picture that lacks some.
 */
export const hasAllPixels = async (jpeg: Buffer, { trailer }: JpegLayout) => {
  try {
    await decodeStrictly(jpeg);
    return true;
  } catch {
    const endMarkerAt = jpeg.length - trailer.length - 2;
    const extended = Buffer.concat([
      jpeg.subarray(0, endMarkerAt),
      filler,
      jpeg.subarray(endMarkerAt),
    ]);
    return (await redraw(jpeg)).equals(await redraw(extended));
  }
};
