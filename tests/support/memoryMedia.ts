import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@work-photos/shared/errors';
import type { PhotoSize } from '@work-photos/shared/protocol';
import type { ByteRange, MediaStore } from '../../backend/media/mediaStore';

type Files = Map<PhotoSize, Buffer>;

export interface MemoryMedia extends MediaStore {
  /** Makes the next uploads fail, by default as on a full disk. */
  failTimes(count: number, error?: Error): void;
}

const required = (content: Buffer | undefined) => {
  if (!content) throw new Error('No such file');
  return content;
};

/** The stand-in for the disk, in tests and the demo. */
export const createMemoryMedia = (): MemoryMedia => {
  const stored = new Map<string, Files>();
  const find = (key: string, size: PhotoSize) => stored.get(key)?.get(size);
  let failures: Error[] = [];

  function* chunks(key: string, size: PhotoSize, range?: ByteRange) {
    yield required(find(key, size)).subarray(
      range?.start,
      range && range.end + 1,
    );
  }

  return {
    failTimes(count, error = new Refusal('disk_full')) {
      failures = Array<Error>(count).fill(error);
    },

    async stage() {
      const failure = failures.pop();
      if (failure) throw failure;
      const storageKey = randomUUID();
      const files: Files = new Map();
      return {
        storageKey,
        async write(size, content) {
          files.set(
            size,
            Buffer.isBuffer(content) ? content : await buffer(content),
          );
        },
        borrow: (size, use) => use(required(files.get(size))),
        store: async () => void stored.set(storageKey, files),
        async discard() {},
      };
    },
    read: async (key, size) => find(key, size) ?? null,
    sourceOf: (key, size) => required(find(key, size)),
    lengthOf: async (key, size) => find(key, size)?.length ?? null,
    stream: (key, size, range) =>
      Readable.from(chunks(key, size, range), { objectMode: false }),
    addPreview: async (key, content) =>
      void stored.get(key)?.set('preview', content),
    remove: async (keys) => keys.forEach((key) => stored.delete(key)),
    async removeIdleStaging() {},
  };
};
