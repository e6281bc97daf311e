import { Directory, Paths } from 'expo-file-system';

/** Every cache folder that a photo passes through. The libraries choose the first two names. */
export const cacheFolders = {
  camera: () => new Directory(Paths.cache, 'Camera'),
  compressor: () => new Directory(Paths.cache, 'ImageManipulator'),
  gallery: () => new Directory(Paths.cache, 'ForGallery'),
};
