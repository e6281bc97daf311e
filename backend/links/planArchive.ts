import { Writable } from 'node:stream';
import { siteWallClock } from '@work-photos/shared/format/siteTime';
import { configure, ZipFS, ZipWriter } from '@zip.js/zip.js';

export interface ArchiveFile {
  name: string;
  takenAt: Date;
  bytes: number;
  crc32: number;
}

configure({ useWebWorkers: false, chunkSize: 1024 * 1024 });

/** Windows shows this zoneless time, so it is the site's. The format spans 1980 to 2107. */
const dosTime = (moment: Date, timeZone: string) => {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] =
    siteWallClock(moment, timeZone).split(/\D/).map(Number);
  const years = Math.min(Math.max(year - 1980, 0), 127);
  const date = (years << 9) | (month << 5) | day;
  return date * 0x10000 + ((hour << 11) | (minute << 5) | (second >> 1));
};

/**
 * An uncompressed ZIP whose length is known before any file is read. The
 * checksums were taken at upload, so the bytes pass through untouched.
 */
export const planArchive = async <File extends ArchiveFile>(
  files: File[],
  timeZone: string,
) => {
  const entries = files.map((file) => ({
    file,
    options: {
      passThrough: true,
      compressionMethod: 0,
      uncompressedSize: file.bytes,
      crc32: file.crc32,
      lastModDate: file.takenAt,
      rawLastModDate: dosTime(file.takenAt, timeZone),
    },
  }));

  // zip.js measures an archive from blobs, of which it reads only the size.
  const outline = new ZipFS();
  const largest = Math.max(0, ...files.map(({ bytes }) => bytes));
  const blank = new Blob([new Uint8Array(largest)]);
  for (const { file, options } of entries)
    outline.addBlob(file.name, blank.slice(0, file.bytes), options);

  return {
    length: await outline.getExportedSize({ bufferedWrite: false }),

    /** Holds one file at a time, and stops at the first that `read` refuses. */
    async writeTo(output: Writable, read: (file: File) => Promise<Buffer>) {
      const writer = new ZipWriter(Writable.toWeb(output));
      for (const { file, options } of entries) {
        const content = await read(file);
        const readable = new ReadableStream<Uint8Array>({
          start(controller) {
            controller.enqueue(content);
            controller.close();
          },
        });
        const source = { readable, size: file.bytes };
        await writer.add(file.name, source, options);
      }
      await writer.close();
    },
  };
};
