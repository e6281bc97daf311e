import { longEdge } from '@work-photos/shared/limits';
import { openJpeg, type JpegSource } from './openJpeg';

// A phone's takes under 1 kB, but a printer's can outweigh the preview.
const MAX_KEPT_PROFILE_BYTES = 4096;

export const shrinkToPreview = async (original: JpegSource) => {
  const picture = openJpeg(original);
  const { space, icc } = await picture.metadata();
  // Converting every pixel from the phone's colour profile takes several times as long as all the rest.
  if (space === 'srgb' && icc && icc.length <= MAX_KEPT_PROFILE_BYTES)
    picture.keepIccProfile();
  // Optimised coding would save 2% of the bytes, for more time and memory.
  return picture
    .resize(longEdge.preview, longEdge.preview, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'cubic',
    })
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();
};
