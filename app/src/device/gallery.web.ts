import { MINUTE } from '@work-photos/shared/durations';
import { photoFiles } from './files/photoFiles';
import { downloadFailed, type GallerySource } from './gallerySource';

const download = async (url: string) => {
  const response = await fetch(url).catch(() => null);
  if (!response?.ok || response.headers.get('Content-Type') !== 'image/jpeg')
    throw downloadFailed();
  const uri = URL.createObjectURL(await response.blob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

/** A browser's gallery is its downloads folder. */
export const saveToGallery = async (
  source: GallerySource,
  fileName: string,
) => {
  const { uri, release } = await ('file' in source
    ? photoFiles.open(source.file)
    : download(source.url));
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  setTimeout(release, MINUTE);
};
