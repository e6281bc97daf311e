import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { cacheFolders } from './files/cacheFolders';
import { deleteIfPresent } from './files/ifPresent';
import { isWholeJpeg } from './files/isWholeJpeg';
import { diskFile } from './files/photoFolders';
import { downloadFailed, type GallerySource } from './gallerySource';
import { newId } from './newId';

// Android takes a file for no kind of picture if its name holds a comma, an apostrophe or the like.
const awkwardPunctuation = /[^\w .()\u0080-\uffff-]/g;

const download = async (url: string, to: File) => {
  const arrived = await File.downloadFileAsync(url, to).catch(() => null);
  // A Wi-Fi login page also downloads well.
  if (!arrived || !isWholeJpeg(to)) throw downloadFailed();
};

/** The only code that writes to the gallery. It asks to add photos, never to read them. */
export const saveToGallery = async (
  source: GallerySource,
  fileName: string,
) => {
  if (!(await requestPermissionsAsync(true)).granted)
    throw new Error(
      "Allow this app to add photos in your phone's settings, then try again",
    );
  const folder = new Directory(cacheFolders.gallery(), newId());
  folder.create({ intermediates: true });
  try {
    // The gallery names a photo after its file.
    const copy = new File(folder, fileName.replace(awkwardPunctuation, ''));
    if ('file' in source) await diskFile(source.file).copy(copy);
    else await download(source.url, copy);
    await Asset.create(copy.uri);
  } finally {
    deleteIfPresent(folder);
  }
};
