import { messages } from '@work-photos/shared/messages';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import type { ListedPhotoFile, PhotoFiles } from '../ports';
import { cacheFolders } from './cacheFolders';
import { compressPhoto } from './compressPhoto';
import { deleteIfPresent, listIfPresent } from './ifPresent';
import { isWholeJpeg } from './isWholeJpeg';
import { diskFile, placePhoto, pruneSessionFolder } from './photoFolders';
import { parsePhotoPath, userPath } from './photoPath';
import { rescueStrayShots } from './strayShots';
import { toHex } from './toHex';

export const photoFiles: PhotoFiles = {
  takeIn: async (cameraUri, to) => placePhoto(new File(cameraUri), to),

  async compress(from, to, longEdge) {
    const result = new File(await compressPhoto(diskFile(from).uri, longEdge));
    // Android does not report a write that a full disk cut short, and the shot is deleted next.
    if (!isWholeJpeg(result)) {
      deleteIfPresent(result);
      throw new Error(messages.storageFull);
    }
    placePhoto(result, to);
  },

  sha256: async (file) =>
    toHex(
      await digest(CryptoDigestAlgorithm.SHA256, await diskFile(file).bytes()),
    ),

  async move(from, to) {
    placePhoto(diskFile(from), to);
    pruneSessionFolder(from);
  },

  async remove(file) {
    deleteIfPresent(diskFile(file));
    pruneSessionFolder(file);
  },

  async list(folder, userId) {
    const listed: ListedPhotoFile[] = [];
    const root = new Directory(Paths.document, userPath(folder, userId));
    for (const session of listIfPresent(root)) {
      if (!(session instanceof Directory)) continue;
      // The saved folder can hold years of photos, so the screen may draw between sessions.
      if (folder === 'saved') await new Promise((go) => setTimeout(go, 0));
      for (const entry of listIfPresent(session)) {
        const file = parsePhotoPath(folder, userId, entry.uri);
        if (file && entry instanceof File)
          listed.push({
            ...file,
            bytes: entry.size,
            modifiedAt: entry.lastModified ?? Date.now(),
          });
      }
    }
    return listed;
  },

  async uploadPart(file) {
    const { exists, uri, name } = diskFile(file);
    // On iOS, a request with an unreadable part never settles.
    if (!exists) throw new Error('The file is missing');
    return { uri, name, type: 'image/jpeg' };
  },

  open: async (file) => ({ uri: diskFile(file).uri, release() {} }),

  // Unlike `Paths.availableDiskSpace`, this counts the space that iOS frees on demand.
  freeBytes: getFreeDiskStorageAsync,

  async sweepCaches() {
    rescueStrayShots();
    for (const folder of Object.values(cacheFolders)) deleteIfPresent(folder());
  },
};
