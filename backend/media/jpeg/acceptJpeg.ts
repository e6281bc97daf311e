import { Refusal } from '@work-photos/shared/errors';
import { limits } from '@work-photos/shared/limits';
import { inDecoderSlot } from './decoderSlots';
import { hasAllPixels } from './hasAllPixels';
import { carriesLocation, withoutMetadata } from './jpegMetadata';
import { jpegSegments } from './jpegSegments';
import { openJpeg } from './openJpeg';

const TURNED_QUALITY = 92;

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

  const whole = await inDecoderSlot(hasAllPixels, jpeg, layout).catch(refuse);
  if (!whole) refuse();

  const { width, height } = header.autoOrient;
  if ((header.orientation ?? 1) === 1) {
    const content = carriesLocation(layout) ? withoutMetadata(layout) : jpeg;
    return { content, width, height };
  }
  const content = await inDecoderSlot(() =>
    openJpeg(jpeg)
      .autoOrient()
      .jpeg({ quality: TURNED_QUALITY, optimiseCoding: false })
      .toBuffer(),
  ).catch(refuse);
  return { content, width, height };
};
