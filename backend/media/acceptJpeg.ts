import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { carriesLocation, withoutMetadata } from './jpegMetadata';
import { jpegSegments } from './jpegSegments';
import { inWholeFrameSlot, openJpeg } from './pixelWork';

const TURNED_QUALITY = 92;

// The header alone says nothing of the rest, and a tiny decode reads it all cheaply.
const decodeSmall = (jpeg: Buffer, failOn: 'warning' | 'truncated') =>
  openJpeg(jpeg, { failOn }).resize(64, 64, { fit: 'inside' }).raw().toBuffer();

/** Missing pixels are only a warning to the decoder, as are the harmless quirks of some cameras. */
const decodeWhole = (jpeg: Buffer) =>
  decodeSmall(jpeg, 'warning').catch((error: unknown) => {
    if (/premature end/i.test(String(error))) throw error;
    return decodeSmall(jpeg, 'truncated');
  });

/**
 * Refuses all but a whole JPEG, and gives the picture to store: the very same
 * buffer, unless it is rotated or says where it was taken.
 */
export const acceptJpeg = async (jpeg: Buffer, name: 'photo' | 'thumbnail') => {
  const refuse = (): never => {
    const fault = jpeg.length === 0 ? 'is empty' : 'is not a whole JPEG file';
    throw new Refusal('damaged_photo', `The ${name} ${fault}`);
  };
  const layout = jpegSegments(jpeg) ?? refuse();
  const header = await openJpeg(jpeg, {
    failOn: 'none',
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuse);
  if (header.width * header.height > limits.photoPixels)
    throw new Refusal(
      'too_large',
      `The ${name} can have at most ${limits.photoPixels / 1e6} megapixels`,
    );

  const check = () => decodeWhole(jpeg).catch(refuse);
  await (header.isProgressive ? inWholeFrameSlot(check) : check());

  const { width, height } = header.autoOrient;
  if ((header.orientation ?? 1) === 1) {
    const content = carriesLocation(layout) ? withoutMetadata(layout) : jpeg;
    return { content, width, height };
  }
  const content = await inWholeFrameSlot(() =>
    openJpeg(jpeg)
      .autoOrient()
      .jpeg({ quality: TURNED_QUALITY, optimiseCoding: false })
      .toBuffer(),
  ).catch(refuse);
  return { content, width, height };
};
