import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openDiskMedia } from '../../../backend/media/diskMedia';
import { realisticJpeg, tinyJpeg } from '../../support/jpegs';
import { mediaFiles } from '../../support/mediaFiles';
import { createSession, tryUpload, uploadPhoto } from '../../support/records';
import { outcome, withServer } from '../../support/withServer';

const folder = await mkdtemp(join(tmpdir(), 'work-photos-'));
// Declared before the server, so that it runs once the server has stopped.
afterAll(() => rm(folder, { recursive: true }));
const disk = openDiskMedia(folder);
const media = { ...disk };
const world = withServer({ media });
const noSpace = () =>
  Promise.reject(
    Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' }),
  );
const previews = async () =>
  (await mediaFiles(folder)).filter((path) => /^photos.*preview/.test(path));
let sessionId: string;

beforeEach(async () => {
  sessionId = (await createSession(world.owner)).id;
});
afterEach(async () => {
  Object.assign(media, disk);
  await world.owner.delete(`/sessions/${sessionId}`);
  await expect.poll(() => mediaFiles(folder)).toEqual([]);
});

const fullDisks = {
  'is below its floor': openDiskMedia(folder, Infinity).stage,
  'fills during the write': async () => {
    const staged = await disk.stage();
    const write = (_size, content) =>
      pipeline(
        content,
        new Writable({
          write: (_chunk, _encoding, done) => noSpace().catch(done),
        }),
      );
    return { ...staged, write };
  },
  'fills at the last step': async () => {
    const staged = await disk.stage();
    return { ...staged, store: () => staged.store().then(noSpace) };
  },
};

test.each(Object.keys(fullDisks))(
  'a disk that %s is named, stores nothing, and takes the photo later',
  async (fault) => {
    const upload = {
      id: randomUUID(),
      photo: await realisticJpeg(1, 1600, 1200),
    };
    media.stage = fullDisks[fault];
    const refused = await tryUpload(world.owner, sessionId, upload);
    expect([outcome(refused), refused.body.message]).toEqual([
      '507 disk_full',
      "The server's disk is full",
    ]);
    expect(await mediaFiles(folder)).toEqual([]);

    media.stage = disk.stage;
    expect(
      (await uploadPhoto(world.owner, sessionId, upload)).session.photoCount,
    ).toBe(1);
  },
);

test('a preview is made after the reply, and again on demand if it is lost', async () => {
  const { urls } = await uploadPhoto(world.owner, sessionId);
  await expect.poll(previews).toHaveLength(1);
  const { bytes } = await world.owner.get(urls.preview);
  await rm(join(folder, (await previews())[0]));
  expect((await world.owner.get(urls.preview)).bytes).toEqual(bytes);
});

test.each(['Photos [2027]', "Jobs, '27", 'Büro 📷'])(
  'previews are made in a data folder named %s',
  async (name) => {
    const dataDir = join(folder, name);
    await mkdir(dataDir);
    Object.assign(media, openDiskMedia(dataDir));
    const { urls } = await uploadPhoto(world.owner, sessionId, {
      photo: await tinyJpeg(3, 4000, 3000),
    });
    const { bytes } = await world.owner.get(urls.preview);
    expect((await sharp(bytes).metadata()).width).toBe(1600);
  },
);

test('a preview that cannot be kept is still shown', async () => {
  media.addPreview = noSpace;
  const { urls } = await uploadPhoto(world.owner, sessionId);
  expect(outcome(await world.owner.get(urls.preview))).toBe('200');
  expect(await previews()).toEqual([]);
});

test('a preview that is finished after its photo was deleted is not kept', async () => {
  const addPreview = vi.fn(async () => {});
  media.addPreview = addPreview;
  const { id } = await uploadPhoto(world.owner, sessionId, {
    photo: await tinyJpeg(7),
  });
  await expect.poll(() => addPreview.mock.calls.length).toBe(1);
  await world.owner.delete(`/photos/${id}`);
  await expect(disk.addPreview(...addPreview.mock.calls[0])).rejects.toThrow(
    'ENOENT',
  );
  expect(await mediaFiles(folder)).toEqual([]);
});
