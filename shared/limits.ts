const MEGABYTE = 1024 * 1024;

export const limits = {
  titleLength: 120,
  addressLength: 200,
  notesLength: 5000,
  captionLength: 500,
  searchLength: 200,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 1024,
  photoBytes: 25 * MEGABYTE,
  photoPixels: 50_000_000,
  thumbnailBytes: MEGABYTE,
  jsonBytes: 256 * 1024,
  photosPerSession: 5000,
  defaultPageSize: 50,
  maxPageSize: 200,
  minFreeDeviceBytes: 200 * MEGABYTE,
  exactFixMetres: 100,
  sameSiteMetres: 75,
} as const;

/** A shot is compressed again for upload. At 1 its file doubles, with no visible gain. */
export const jpegQuality = { shot: 0.95, upload: 0.85 } as const;

/** Pixels on the long edge of each size. */
export const longEdge = {
  original: 4000,
  preview: 1600,
  thumbnail: 400,
} as const;
