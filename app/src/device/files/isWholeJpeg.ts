import { FileMode, type File } from 'expo-file-system';

/** Whether a file has a JPEG's first and last marker, which one that was cut short lacks. */
export const isWholeJpeg = (file: File) => {
  if (!file.exists || file.size < 4) return false;
  const handle = file.open(FileMode.ReadOnly);
  const hasMarker = (offset: number, marker: number) => {
    handle.offset = offset;
    const bytes = handle.readBytes(2);
    return bytes[0] === 0xff && bytes[1] === marker;
  };
  try {
    return hasMarker(0, 0xd8) && hasMarker(file.size - 2, 0xd9);
  } finally {
    handle.close();
  }
};
