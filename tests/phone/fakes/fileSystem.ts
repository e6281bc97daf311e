import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { send } from './networking';
import { nativeDelay, phone } from './phone';

// Follows FileSystemPath.swift and FileSystemPath.kt, on a real temporary folder.

export const uriOf = (path: string) => pathToFileURL(path).href;
export const pathOf = (uri: string) => fileURLToPath(uri).replace(/\/$/, '');

const diskStep = (step: () => void) => {
  if (phone.diskStepsLeft-- <= 0) throw new Error('The app was killed');
  step();
};

class Entry {
  constructor(public uri: string) {}

  get path() {
    const path = pathOf(this.uri);
    if (!path.startsWith(phone.path()))
      throw new Error(`Missing permission for ${this.uri}`);
    return path;
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  validatePath() {}

  delete() {
    if (!this.stats) throw new Error('Unable to delete: path does not exist');
    diskStep(() => fs.rmSync(this.path, { recursive: true }));
  }

  /** Before the source is looked at, and as a step of its own. */
  clear(target: Entry, overwrite = false) {
    if (!target.stats) return;
    if (!overwrite) throw new Error('Destination already exists');
    target.delete();
  }

  moveSync(target: Entry, options?: { overwrite?: boolean }) {
    this.clear(target, options?.overwrite);
    diskStep(() => fs.renameSync(this.path, target.path));
    this.uri = target.uri;
  }

  async move(target: Entry, options?: { overwrite?: boolean }) {
    await nativeDelay();
    this.moveSync(target, options);
  }

  async copy(target: Entry, options?: { overwrite?: boolean }) {
    await nativeDelay();
    this.clear(target, options?.overwrite);
    diskStep(() => fs.copyFileSync(this.path, target.path));
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? null;
  }

  get lastModified() {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null;
  }

  write(text: string) {
    diskStep(() => fs.writeFileSync(this.path, text.slice(0, text.length / 2)));
    diskStep(() => fs.writeFileSync(this.path, text));
  }

  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    await nativeDelay();
    return new Uint8Array(fs.readFileSync(this.path));
  }

  open() {
    const bytes = fs.readFileSync(this.path);
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.subarray(this.offset, (this.offset += length));
      },
      close() {},
    };
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create: it already exists');
    diskStep(() => fs.mkdirSync(this.path, { recursive: intermediates }));
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name)),
    }));
  }
}

/** How the camera and the manipulator leave their results. */
export const writeToCache = (folder: string, bytes: Uint8Array) => {
  const path = phone.path('Caches', folder, `${randomUUID()}.jpg`);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, bytes);
  return uriOf(path);
};

export const fileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return uriOf(phone.path('Documents'));
  },
  get cacheDirectory() {
    return uriOf(phone.path('Caches'));
  },
  async downloadFileAsync(url: string, to: Entry) {
    const { status, body } = await send({ method: 'GET', url });
    if (status >= 300) throw new Error(`Response has status ${status}`);
    fs.writeFileSync(to.path, body);
    return to.uri;
  },
};
