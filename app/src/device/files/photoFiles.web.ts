import { jpegQuality } from '@work-photos/shared/limits';
import { del, get, promisifyRequest, set } from 'idb-keyval';
import type { PhotoFile, PhotoFiles } from '../ports';
import { openBrowserTable } from '../stores/openBrowserTable';
import { parsePhotoPath, photoPath, userPath } from './photoPath';
import { toHex } from './toHex';

interface StoredFile {
  blob: Blob;
  modifiedAt: number;
}

const { table, startingWith } = openBrowserTable<StoredFile>('photos');

const read = async (file: PhotoFile) => {
  const stored = await get<StoredFile>(photoPath(file), table);
  if (!stored) throw new Error('The file is missing');
  return stored;
};

const write = (file: PhotoFile, blob: Blob) =>
  set(photoPath(file), { blob, modifiedAt: Date.now() }, table);

export const photoFiles: PhotoFiles = {
  async takeIn(cameraUri, to) {
    await write(to, await (await fetch(cameraUri)).blob());
    URL.revokeObjectURL(cameraUri);
    // A browser that is short of space may otherwise evict photos that have not uploaded.
    void navigator.storage.persist();
  },

  // The manipulator's browser build encodes a PNG at every step and never frees it.
  async compress(from, to, longEdge) {
    const image = await createImageBitmap((await read(from)).blob);
    const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser is out of memory');
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    image.close();
    await write(
      to,
      await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: jpegQuality.upload,
      }),
    );
  },

  async sha256(file) {
    const bytes = await (await read(file)).blob.arrayBuffer();
    return toHex(await crypto.subtle.digest('SHA-256', bytes));
  },

  async move(from, to) {
    const stored = await read(from);
    await table('readwrite', (store) => {
      store.delete(photoPath(from));
      store.put(stored, photoPath(to));
      return promisifyRequest(store.transaction);
    });
  },

  remove: (file) => del(photoPath(file), table),

  list: async (folder, userId) =>
    (await startingWith(userPath(folder, userId))).flatMap(
      ([path, { blob, modifiedAt }]) => {
        const file = parsePhotoPath(folder, userId, path);
        return file ? [{ ...file, bytes: blob.size, modifiedAt }] : [];
      },
    ),

  uploadPart: async (file) => (await read(file)).blob,

  async open(file) {
    const uri = URL.createObjectURL((await read(file)).blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  // A browser's shots are in memory until they are taken in.
  sweepCaches: async () => {},
};
