import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, readFile } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { Refusal } from '@work-photos/shared/errors';
import type { PhotoSize } from '@work-photos/shared/protocol';
import pLimit from 'p-limit';
import { borrowContent } from '../disk/borrowContent';
import { flushFolder } from '../disk/flush';
import { freeBytes } from '../disk/freeBytes';
import { unlessMissing } from '../disk/unlessMissing';
import type { FileContent, MediaStore, StagedPhoto } from './mediaStore';

// Photos stop short of filling the disk, so that notes and deletions can still be written.
const FREE_SPACE_FLOOR = 256 * 1024 * 1024;

const fileIn = (folder: string, size: PhotoSize) => join(folder, `${size}.jpg`);

// Takes less of the main thread than the readFile of fs/promises, and every thumbnail is read with it.
const readWhole = promisify(readFile);

// The large buffer joins an upload's many small chunks into a few writes.
const writeDurably = (path: string, content: FileContent) =>
  pipeline(
    Buffer.isBuffer(content) ? [content] : content,
    createWriteStream(path, { flush: true, highWaterMark: 1024 * 1024 }),
  );

// A file can land in a folder while it is being emptied.
const removeTree = (path: string) =>
  rm(path, { recursive: true, force: true, maxRetries: 3 });

const lastWrite = async (path: string): Promise<number> => {
  const entry = await stat(path);
  const names = entry.isDirectory() ? await readdir(path) : [];
  const inside = names.map((name) => lastWrite(join(path, name)));
  return Math.max(entry.mtimeMs, ...(await Promise.all(inside)));
};

/** Each photo has a folder of its own, so that one rename stores it and one removal leaves nothing. */
export const openDiskMedia = (
  dataDir: string,
  freeSpaceFloor = FREE_SPACE_FLOOR,
): MediaStore => {
  const staging = join(dataDir, 'staging');
  const photos = join(dataDir, 'photos');
  const folderOf = (key: string) => join(photos, key.slice(0, 2), key);
  const pathOf = (key: string, size: PhotoSize) => fileIn(folderOf(key), size);
  const durableShards = new Set<string>();

  const moveIntoPlace = async (folder: string, target: string) => {
    const shard = dirname(target);
    const made = await mkdir(shard, { recursive: true });
    const isNew = made || !durableShards.has(shard);
    await rename(folder, target);
    const changed = [target, shard, ...(isNew ? [photos, dataDir] : [])];
    await Promise.all(changed.map(flushFolder));
    durableShards.add(shard);
  };

  const makeRoom = async (folder: string) => {
    if ((await freeBytes(dataDir)) < freeSpaceFloor)
      throw new Refusal('disk_full');
    await mkdir(folder, { recursive: true });
  };

  const stage = async (): Promise<StagedPhoto> => {
    const storageKey = randomUUID();
    const folder = join(staging, storageKey);
    await makeRoom(folder);
    let stored = false;
    return {
      storageKey,
      write: (size, content) => writeDurably(fileIn(folder, size), content),
      borrow: (size, use) => borrowContent(fileIn(folder, size), use),
      async store() {
        await moveIntoPlace(folder, folderOf(storageKey));
        stored = true;
      },
      async discard() {
        if (!stored) await removeTree(folder);
      },
    };
  };

  return {
    stage,
    read: (key, size) => readWhole(pathOf(key, size)).catch(unlessMissing),
    sourceOf: (key, size) => pathOf(key, size),
    lengthOf: (key, size) =>
      stat(pathOf(key, size))
        .then((file) => file.size)
        .catch(unlessMissing),
    stream: (key, size, range) =>
      createReadStream(pathOf(key, size), {
        ...range,
        highWaterMark: 256 * 1024,
      }),

    async addPreview(key, content) {
      await makeRoom(staging);
      const draft = join(staging, `${randomUUID()}.jpg`);
      try {
        await writeDurably(draft, content);
        await rename(draft, pathOf(key, 'preview'));
      } catch (error) {
        await removeTree(draft);
        throw error;
      }
    },

    async remove(keys) {
      const folders = keys.map(folderOf);
      const fewAtATime = pLimit(4);
      await fewAtATime.map(folders, removeTree);
      await fewAtATime.map(new Set(folders.map(dirname)), (shard) =>
        flushFolder(shard).catch(unlessMissing),
      );
    },

    async removeIdleStaging(idleMs) {
      for (const name of (await readdir(staging).catch(unlessMissing)) ?? []) {
        const path = join(staging, name);
        const written = await lastWrite(path).catch(unlessMissing);
        // File times come from the system's clock, so only that one can judge them.
        if (written !== null && Date.now() - written >= idleMs)
          await removeTree(path);
      }
    },
  };
};
