import type { PhotoFile } from './ports';

export type GallerySource = { file: PhotoFile } | { url: string };

export const downloadFailed = () =>
  new Error('The photo could not be downloaded. Check your connection');
