/**
 * On every API reply, as an ISO time. It corrects the phone's clock, and its
 * absence shows that a proxy or a Wi-Fi login page answered instead.
 */
export const SERVER_TIME_HEADER = 'x-server-time';

export const photoSizes = ['thumbnail', 'preview', 'original'] as const;
export type PhotoSize = (typeof photoSizes)[number];

/** The owner's URL for a photo. `pass` is signed for an hour, and holds only URL-safe characters. */
export const ownerMediaPath = (
  pass: string,
  photoId: string,
  size: PhotoSize,
) => `/media/${photoId}/${size}?pass=${pass}`;
