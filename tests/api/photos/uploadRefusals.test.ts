import { limits } from '@work-photos/shared/limits';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { realisticJpeg, tinyJpeg } from '../../support/jpegs';
import { mediaFiles } from '../../support/mediaFiles';
import { startUpload } from '../../support/partialUpload';
import { createSession, tryUpload, uploadForm } from '../../support/records';
import { outcome, range, withServer } from '../../support/withServer';

const world = withServer();
const good = await realisticJpeg(1, 800, 600);
const thumbnail = await tinyJpeg();
const half = good.subarray(0, good.length / 2);
const padded = (length: number) => Buffer.concat([good], length);
let path: string;
let sessionId: string;

beforeEach(async () => {
  sessionId = (await createSession(world.owner)).id;
  path = `/sessions/${sessionId}/photos`;
});

afterEach(async () => {
  expect((await world.owner.get(path)).body.photos).toEqual([]);
  await expect.poll(() => mediaFiles(world.server.dataDir)).toEqual([]);
});

const notJpegs = {
  empty: Buffer.alloc(0),
  truncated: half,
  'truncated, with an end marker': Buffer.concat([half, good.subarray(-2)]),
  'short of its end marker': good.subarray(0, -2),
  'a truncated progressive JPEG': (
    await sharp(good).jpeg({ progressive: true }).toBuffer()
  ).subarray(0, 9000),
  'markers alone': Buffer.from('ffd8ffd9', 'hex'),
  'a PNG': await sharp(good).png().toBuffer(),
  'an SVG': Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ),
};

test.each(Object.keys(notJpegs))(
  'refuses a file that is %s, and says which',
  async (kind) => {
    for (const part of ['photo', 'thumbnail']) {
      const reply = await tryUpload(world.owner, sessionId, {
        photo: good,
        thumbnail,
        [part]: notJpegs[kind].subarray(0, 900_000),
      });
      expect(outcome(reply)).toBe('422 damaged_photo');
      expect(reply.body.message).toMatch(`The ${part} is`);
    }
  },
);

test('refuses a file cut part-way and given an end marker, while others are being checked', async () => {
  const frame = good.indexOf('ffc0', 0, 'hex');
  const wholeFiles = [
    good,
    await sharp(good).jpeg({ progressive: true }).toBuffer(),
    // The decoder warns of these harmless bytes before it meets the cut.
    Buffer.concat([
      good.subarray(0, frame),
      Buffer.from('junk'),
      good.subarray(frame),
    ]),
  ];
  const replies = wholeFiles.flatMap((whole) =>
    range(19).map((step) => {
      const kept = whole.subarray(0, (whole.length * (step + 1)) / 20);
      const photo = Buffer.concat([kept, whole.subarray(-2)]);
      return tryUpload(world.owner, sessionId, { photo, thumbnail });
    }),
  );
  expect(new Set((await Promise.all(replies)).map(outcome))).toEqual(
    new Set(['422 damaged_photo']),
  );
});

test('refuses a wrong checksum', async () => {
  const reply = await tryUpload(world.owner, sessionId, {
    sha256: '0'.repeat(64),
  });
  expect(outcome(reply)).toBe('422 damaged_photo');
  expect(reply.body.message).toMatch('checksum');
});

test('takes files at the limits, and refuses one byte more', async () => {
  const send = (upload) =>
    tryUpload(world.owner, sessionId, { photo: good, thumbnail, ...upload });
  expect(outcome(await send({ photo: padded(limits.photoBytes + 1) }))).toBe(
    '413 too_large',
  );
  expect(
    outcome(await send({ thumbnail: padded(limits.thumbnailBytes + 1) })),
  ).toBe('413 too_large');
  const largest = await send({
    photo: padded(limits.photoBytes),
    thumbnail: padded(limits.thumbnailBytes),
  });
  expect(largest.body.bytes).toBe(limits.photoBytes);
  await world.owner.delete(`/photos/${largest.body.id}`);
});

test('refuses a huge body before it has arrived', async () => {
  const upload = await startUpload(
    world.owner,
    sessionId,
    {},
    { 'content-length': 1e9 },
  );
  expect(outcome(await upload.reply)).toBe('413 too_large');
  upload.abort();
});

test('refuses more than 50 megapixels by the header alone', async () => {
  const photo = Buffer.from(thumbnail);
  const frame = photo.indexOf('ffc0', 0, 'hex');
  photo.writeUInt16BE(7072, frame + 5);
  photo.writeUInt16BE(7072, frame + 7);
  const reply = await tryUpload(world.owner, sessionId, { photo, thumbnail });
  expect(outcome(reply)).toBe('413 too_large');
  expect(reply.body.message).toMatch('50 megapixels');
});

test.each(['id', 'takenAt', 'sha256', 'photo', 'thumbnail'])(
  'names a missing %s',
  async (name) => {
    const form = await uploadForm();
    form.delete(name);
    const reply = await world.owner.post(path, form);
    expect(outcome(reply)).toBe('400 invalid_input');
    expect(reply.body.message).toMatch(name);
  },
);

test.each(['photo', 'extra'])(
  'refuses a further file named %s',
  async (name) => {
    const form = await uploadForm();
    form.append(name, new Blob([good]), '../../photo.jpg');
    expect(outcome(await world.owner.post(path, form))).toBe(
      '400 invalid_input',
    );
  },
);

test.each([
  'application/json',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
])('refuses a body that is no form, sent as %s', async (type) => {
  expect(
    outcome(await world.owner.send('POST', path, {}, { 'content-type': type })),
  ).toBe('400 invalid_input');
});
