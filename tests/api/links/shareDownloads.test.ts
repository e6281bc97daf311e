import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { parse as parseDisposition } from 'content-disposition';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { archiveName, photoFileName } from '../../../backend/links/fileNames';
import { planArchive } from '../../../backend/links/planArchive';
import { tinyJpeg } from '../../support/jpegs';
import { addressesIn, shareSession } from '../../support/links';
import { mediaFiles } from '../../support/mediaFiles';
import { startTestServer } from '../../support/testServer';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.stop());

const entriesOf = (bytes) =>
  new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
const dispositionOf = ({ headers }) =>
  parseDisposition(headers.get('content-disposition'));

test('the ZIP passes unzip -t, has its promised length and holds the stored photos uncompressed', async () => {
  const pictures = await Promise.all([1, 2, 3].map((seed) => tinyJpeg(seed)));
  const { link } = await shareSession(
    owner,
    pictures.map((photo) => ({ photo })),
  );
  const zip = await server.api.get(`${link.url}/download`);
  const head = await server.api.send('HEAD', `${link.url}/download`);
  for (const { headers } of [zip, head])
    expect(Number(headers.get('content-length'))).toBe(zip.bytes.length);
  expect((await mediaFiles(server.dataDir)).join()).not.toContain('.zip');

  const file = join(server.dataDir, 'downloaded');
  writeFileSync(file, zip.bytes);
  expect(String(execFileSync('unzip', ['-t', file]))).toContain('No errors');
  expect(execFileSync('unzip', ['-p', file])).toEqual(Buffer.concat(pictures));
  expect(zip.bytes.includes(pictures[0])).toBe(true);
});

test('names are distinct and sort in the order taken, even as the clocks go back', async () => {
  const times = ['07:50', '07:50', '08:10'].map(
    (time) => `2024-11-03T${time}:00.000Z`,
  );
  const { link } = await shareSession(
    owner,
    times.map((takenAt) => ({ takenAt })),
    { title: 'Café: 2/4 "Nord" 🏠', startedAt: '2024-11-03T05:00:00Z' },
  );
  const zip = await server.api.get(`${link.url}/download`);
  expect(dispositionOf(zip).parameters.filename).toBe(
    'Café 2 4 Nord 2024-11-02.zip',
  );
  const entries = await entriesOf(zip.bytes);
  expect(entries.map(({ filename }) => filename)).toEqual([
    'Café 2 4 Nord 0001 2024-11-03 01.50.00.jpg',
    'Café 2 4 Nord 0002 2024-11-03 01.50.00.jpg',
    'Café 2 4 Nord 0003 2024-11-03 01.10.00.jpg',
  ]);
  expect(entries.map((entry) => entry.lastModDate.toISOString())).toEqual(
    times,
  );
  // The zoneless time that Windows shows: 2024-11-03 01:50.
  expect(entries[0].rawLastModDate).toBe(0x5963_0e40);
});

test('a photo from a phone with a wildly wrong clock still downloads', async () => {
  const { link } = await shareSession(owner, [
    { takenAt: '1905-01-01T00:00:00Z' },
    { takenAt: '1970-01-01T00:00:00Z' },
    { takenAt: '2500-01-01T00:00:00Z' },
  ]);
  const zip = await server.api.get(`${link.url}/download`);
  expect(await entriesOf(zip.bytes)).toHaveLength(3);
});

test('any title gives names that Windows and macOS accept', () => {
  const awkward = fc.constantFrom('CON.', '../..', '.git', 'a\\b', '\u202e');
  const anyText = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
  const when = new Date(0);
  fc.assert(
    fc.property(fc.oneof(awkward, anyText), (title) => {
      const site = { title, timeZone: 'UTC', startedAt: when };
      const photo = { position: 1, takenAt: when };
      for (const name of [archiveName(site), photoFileName(site, photo)]) {
        expect(name).not.toMatch(/[<>:"/\\|?*\p{C}]|^[-. ]|^con\./iu);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});

const filesLike = (content, length) =>
  Array.from({ length }, (_, index) => ({
    name: `${index}.jpg`,
    takenAt: new Date('2024-05-14'),
    bytes: content.length,
    crc32: 0,
  }));

test('past 4 GB the archive is ZIP64, and its length is still exact', async () => {
  const content = Buffer.alloc(25_000_000);
  const archive = await planArchive(filesLike(content, 175), 'UTC');
  let written = 0;
  let last;
  const output = new Writable({
    write(chunk, _encoding, done) {
      written += chunk.length;
      last = chunk;
      done();
    },
  });
  await archive.writeTo(output, async () => content);
  expect(written).toBeGreaterThan(2 ** 32);
  expect(written).toBe(archive.length);
  expect(last.includes('PK\x06\x06')).toBe(true);
});

/** Runs `meanwhile` as the ZIP reads its first photo, and gives the spy on its reads. */
const interruptArchive = (meanwhile) => {
  const { media } = server.services;
  const { read } = media;
  let done = false;
  return vi.spyOn(media, 'read').mockImplementation(async (key, size) => {
    if (size === 'original' && !done) {
      done = true;
      await meanwhile();
    }
    return read(key, size);
  });
};

test('revoking cuts a ZIP that is under way', async () => {
  const { link } = await shareSession(owner, [{}, {}, {}, {}]);
  const reads = interruptArchive(() => owner.post(`/links/${link.id}/revoke`));
  await expect(server.api.get(`${link.url}/download`)).rejects.toThrow();
  expect(reads).toHaveBeenCalledTimes(1);
  reads.mockRestore();
});

test('a ZIP reads no faster than its client, and stops when the client leaves', async () => {
  const content = Buffer.alloc(100_000);
  const archive = await planArchive(filesLike(content, 10), 'UTC');
  let written = 0;
  const output = new Writable({
    write(chunk, _encoding, done) {
      setTimeout(() => {
        written += chunk.length;
        if (written > 3 * content.length) output.destroy();
        else done();
      }, 10);
    },
  });
  const photosWrittenAtEachRead = [];
  const writing = archive.writeTo(output, async () => {
    photosWrittenAtEachRead.push(Math.floor(written / content.length));
    return content;
  });
  await expect(writing).rejects.toThrow();
  expect(photosWrittenAtEachRead).toEqual([0, 1, 2]);
});

test('a single download is named like its entry, and supports Range', async () => {
  const photo = await tinyJpeg(7);
  const { link } = await shareSession(owner, [{}, { photo }]);
  const { tiles, archive } = addressesIn((await server.api.get(link.url)).body);
  const [, entry] = await entriesOf((await server.api.get(archive)).bytes);

  const tile = new URL(tiles[1], server.url);
  expect(dispositionOf(await fetch(tile)).type).toBe('inline');
  const part = await fetch(`${tile}?download`, {
    headers: { range: 'bytes=10-99' },
  });
  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(
    photo.subarray(10, 100),
  );
  expect(dispositionOf(part)).toMatchObject({
    type: 'attachment',
    parameters: { filename: entry.filename },
  });
});
