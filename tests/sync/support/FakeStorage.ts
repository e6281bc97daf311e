import { randomUUID } from 'node:crypto';
import { sha256 } from '../../support/jpegs';

/** The same picture in other bytes, as a second run of a phone's encoder may give. */
const reencoded = (jpeg) => {
  const comment = Buffer.concat([
    Buffer.from([0xff, 0xfe, 0, 38]),
    Buffer.from(randomUUID()),
  ]);
  return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);
};

const pathOf = ({ folder, userId, sessionId, photoId, part }) =>
  [folder, userId, sessionId, photoId, part].join('/');

/** What outlives a launch: the two stores, the keychain and the files. */
export class FakeStorage {
  work = new Map();
  cache = new Map();
  keychain = null;
  files = new Map();
  cameraCache = new Map();
  freeBytes = 10e9;
  /** The name of the shot that each compressed file came from, by checksum. */
  shotNames = new Map();

  filesIn(folder) {
    return [...this.files.values()].filter(
      ({ file }) => file.folder === folder,
    );
  }

  /** Everything stored as text, to look for what must be gone. */
  allText() {
    return JSON.stringify([...this.work, ...this.cache, this.keychain]);
  }

  ports(now) {
    const textStore = (map) => ({
      read: (key) => map.get(key) ?? null,
      readAll: (prefix) => [...map].filter(([key]) => key.startsWith(prefix)),
      write: (key, value) => {
        if (this.freeBytes === 0) throw new Error('No space left on device');
        map.set(key, value);
      },
      remove: (key) => void map.delete(key),
    });
    return {
      work: textStore(this.work),
      cache: textStore(this.cache),
      keychain: {
        read: () => this.keychain,
        write: (value) => void (this.keychain = value),
        clear: () => void (this.keychain = null),
      },
      files: this.#photoFiles(now),
    };
  }

  #photoFiles(now) {
    const read = (file) => {
      if (!this.files.has(pathOf(file))) throw new Error('No such file');
      return this.files.get(pathOf(file));
    };
    const write = (file, content) =>
      void this.files.set(pathOf(file), {
        modifiedAt: now(),
        ...content,
        file,
      });
    return {
      takeIn: (cameraUri, to) => {
        write(to, this.cameraCache.get(cameraUri));
        this.cameraCache.delete(cameraUri);
      },
      compress: (from, to) => {
        const { name, jpeg, thumbnail } = read(from);
        if (!jpeg) throw new Error('Not an image');
        const compressed = reencoded(
          to.part === 'thumbnail' ? thumbnail : jpeg,
        );
        this.shotNames.set(sha256(compressed), name);
        write(to, { name, jpeg: compressed, thumbnail });
      },
      sha256: (file) => sha256(read(file).jpeg),
      move: (from, to) => {
        write(to, read(from));
        this.files.delete(pathOf(from));
      },
      remove: (file) => void this.files.delete(pathOf(file)),
      list: (folder, userId) =>
        this.filesIn(folder)
          .filter(({ file }) => file.userId === userId)
          .map(({ file, jpeg, modifiedAt }) => ({
            ...file,
            bytes: jpeg?.length ?? 0,
            modifiedAt,
          })),
      uploadPart: (file) => new Blob([read(file).jpeg], { type: 'image/jpeg' }),
      freeBytes: () => this.freeBytes,
      sweepCaches: () => this.cameraCache.clear(),
    };
  }
}
