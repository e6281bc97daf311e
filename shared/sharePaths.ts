import type { PhotoSize } from './protocol';

/** A link's own addresses, which work for as long as it is live. */
export const linkPaths = (token: string) => ({
  page: `/s/${token}`,
  archive: `/s/${token}/download`,
  pass: `/s/${token}/pass`,
  photo: (photoId: string) => `/s/${token}/photos/${photoId}`,
});

/** A photo's signed address. It holds no token, so passing it on does not pass on the link. */
export const sharedPhotoPath = (
  pass: string,
  photoId: string,
  size: PhotoSize,
) => `/shared/${pass}/${photoId}/${size}`;
