import type { Readable } from 'node:stream';
import type { PhotoSize } from '@work-photos/shared/protocol';
import type { JpegSource } from './jpeg/openJpeg';

/** Both ends are included, as in a Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export type FileContent = Buffer | Readable;

/** One upload's files, which nothing serves until `store`. */
export interface StagedPhoto {
  /** New for every upload, so that two uploads of one photo never share a file. */
  readonly storageKey: string;
  /** Replaces that size, and resolves once it would survive a power cut. */
  write(size: PhotoSize, content: FileContent): Promise<void>;
  /** The content is good only until `use` settles. */
  borrow<Result>(
    size: PhotoSize,
    use: (content: Buffer) => Promise<Result>,
  ): Promise<Result>;
  store(): Promise<void>;
  /** Does nothing after `store`. */
  discard(): Promise<void>;
}

/** The only way to stored files. */
export interface MediaStore {
  stage(): Promise<StagedPhoto>;
  /** Null when there is no such file. */
  read(storageKey: string, size: PhotoSize): Promise<Buffer | null>;
  /** Null when there is no such file. */
  lengthOf(storageKey: string, size: PhotoSize): Promise<number | null>;
  /** What sharp opens: on disk the path, which spares a copy in memory. Opening it fails when there is no such file. */
  sourceOf(storageKey: string, size: PhotoSize): JpegSource;
  /** Fails as a stream when there is no such file. */
  stream(storageKey: string, size: PhotoSize, range?: ByteRange): Readable;
  /** Fails, and keeps nothing, if the photo was removed meanwhile. */
  addPreview(storageKey: string, content: Buffer): Promise<void>;
  /** Removes every size. Keys that are already gone are fine. */
  remove(storageKeys: string[]): Promise<void>;
  removeIdleStaging(idleMs: number): Promise<void>;
}
