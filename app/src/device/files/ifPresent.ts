import type { Directory, File } from 'expo-file-system';

// Both calls throw on a path that does not exist.

export const deleteIfPresent = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

export const listIfPresent = (folder: Directory) =>
  folder.exists ? folder.list() : [];
