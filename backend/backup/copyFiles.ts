import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { flushFolder } from '../disk/flush';

export interface Progress {
  start(total: number, done: number): void;
  increment(): void;
  stop(): void;
}

/** SHA-256 by path, with forward slashes on every system. */
export type Checksums = Map<string, string>;

type Content = AsyncIterable<string | Buffer>;

/** Resolves to the checksum, once the content would survive a power cut. */
export const writeChecksummed = async (path: string, content: Content) => {
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, hashed(), { flush: true, mode: 0o600 });
  return hash.digest('hex');
};

// Opened only when read, so that a missing file fails the reader and not the process.
export async function* contentOf(path: string): AsyncIterable<Buffer> {
  yield* createReadStream(path, { highWaterMark: 1024 * 1024 });
}

const inSteps = async (
  paths: string[],
  work: (path: string) => Promise<void>,
) => {
  for (let start = 0; start < paths.length; start += 200) {
    await pLimit(8).map(paths.slice(start, start + 200), work);
  }
};

const withParents = (path: string): string[] =>
  path === '.' ? [path] : [path, ...withParents(dirname(path))];

export const flushFoldersOf = (root: string, files: string[]) =>
  inSteps([...new Set(files.map(dirname).flatMap(withParents))], (folder) =>
    flushFolder(join(root, folder)),
  );

export const copyFiles = async (
  paths: string[],
  from: string,
  to: string,
  progress?: Progress,
) => {
  const checksums: Checksums = new Map();
  progress?.start(paths.length, 0);
  try {
    await inSteps(paths, async (path) => {
      const content = contentOf(join(from, path));
      checksums.set(path, await writeChecksummed(join(to, path), content));
      progress?.increment();
    });
    await flushFoldersOf(to, paths);
  } finally {
    progress?.stop();
  }
  return checksums;
};
