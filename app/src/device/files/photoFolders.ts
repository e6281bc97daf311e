import { File, Paths, type Directory } from 'expo-file-system';
import type { PhotoFile } from '../ports';
import { listIfPresent } from './ifPresent';
import { photoPath } from './photoPath';

// All of this is synchronous, so a folder cannot be pruned between its making
// and the arrival of a shot. A move is a rename, which takes no time.

export const diskFile = (file: PhotoFile) =>
  new File(Paths.document, photoPath(file));

export const placePhoto = (source: File, to: PhotoFile) => {
  // A move deletes its target first, even when it then finds nothing to move.
  if (!source.exists) throw new Error('The file is missing');
  const target = diskFile(to);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(target, { overwrite: true });
};

let lastListed: { uri: string; entries: (File | Directory)[] } | null = null;

/** While a file from the last listing remains, the folder need not be listed again. */
export const pruneSessionFolder = (file: PhotoFile) => {
  const folder = diskFile(file).parentDirectory;
  const known = lastListed?.uri === folder.uri ? lastListed.entries : [];
  while (known.length > 0) {
    if (known[known.length - 1]?.exists) return;
    known.pop();
  }
  lastListed = { uri: folder.uri, entries: listIfPresent(folder) };
  if (lastListed.entries.length === 0 && folder.exists) folder.delete();
};
