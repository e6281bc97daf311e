import { DAY, HOUR, MINUTE, SECOND } from '@work-photos/shared/durations';
import { describe, expect, test } from 'vitest';
import {
  answeredBy,
  createGate,
  cut,
  isUpload,
  loseReply,
  only,
  stall,
  times,
} from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world } = rig;

const states = (phone, sessionId) =>
  phone.app.photos
    .list(sessionId)
    .get()
    .photos.map((photo) => photo.uploadState);
const uploadsOf = (phone, sessionId) =>
  phone.app.sessions.view(sessionId).get().uploads;
const attemptsOf = (phone) =>
  [...phone.storage.work]
    .filter(([key]) => key.includes('/photo/'))
    .map(([, text]) => JSON.parse(text).attempts);

const expectDelivered = async (phone, names) => {
  expect(await rig.shotsOnServer(phone)).toEqual(names);
  expect(phone.storage.filesIn('pending')).toEqual([]);
  expect(phone.app.unsent.get()).toMatchObject({ pending: 0, edits: 0 });
};

test('photos taken offline, in a session made offline, upload on reconnecting', async () => {
  const phone = await rig.signedUpPhone();
  phone.connected.set(false);
  const sessionId = await rig.startSession(phone);
  await rig.shoot(phone, sessionId, 'a', 'b');
  expect(states(phone, sessionId)).toEqual(['queued', 'queued']);
  expect(phone.app.sessions.view(sessionId).get().photoCount).toBe(2);

  phone.connected.set(true);
  await world.settle();
  expect(states(phone, sessionId)).toEqual(['uploaded', 'uploaded']);
  expect(phone.app.sessions.view(sessionId).get().photoCount).toBe(2);
  await expectDelivered(phone, ['a', 'b']);
  expect(phone.storage.files.size).toBe(0);
});

test('a reply lost after the server commits gives one photo', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = times(1, isUpload, loseReply);
  await rig.shoot(phone, sessionId, 'a');
  expect(phone.storage.filesIn('pending')).not.toEqual([]);
  await world.pass(10 * SECOND);
  await expectDelivered(phone, ['a']);
  expect(phone.app.sessions.view(sessionId).get().photoCount).toBe(1);
});

test.each([false, true])(
  'a kill at any step loses and doubles nothing (local copies: %s)',
  async (keep) => {
    const { phone, sessionId } = await rig.phoneInSession();
    await phone.app.setKeepLocalCopy(keep);
    await world.settle();
    const names = [];
    for (let killed = true; killed;) {
      names.push(`step ${String(names.length + 1).padStart(2)}`);
      phone.stepsToLive = names.length;
      await rig.shoot(phone, sessionId, names.at(-1));
      killed = !phone.alive;
      await rig.relaunch(phone);
      await expectDelivered(phone, names);
    }
    expect(names.length).toBeGreaterThan(12);
    expect(phone.storage.filesIn('saved')).toHaveLength(
      keep ? 2 * names.length : 0,
    );
  },
);

test('photos whose records are gone, as after restoring a phone, are recovered into a session', async () => {
  const phone = await rig.signedUpPhone();
  phone.connected.set(false);
  await rig.shoot(phone, await rig.startSession(phone), 'a', 'b');
  phone.kill();
  phone.storage.work.clear();
  phone.storage.cache.clear();
  phone.connected.set(true);
  await rig.relaunch(phone);
  await expectDelivered(phone, ['a', 'b']);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { title: 'Recovered session', photoCount: 2 },
  ]);
});

test.each(['/page', '/redirect', '/forbidden'])(
  'an hour behind a Wi-Fi login (%s) costs nothing',
  async (path) => {
    const { phone, sessionId } = await rig.phoneInSession();
    phone.fault = answeredBy(rig.impostorUrl + path);
    await rig.shoot(phone, sessionId, 'a');
    await world.pass(HOUR);
    expect(phone.app.status.get().online).toBe(false);
    expect(attemptsOf(phone)).toEqual([0]);

    phone.fault = null;
    await world.pass(5 * SECOND);
    await expectDelivered(phone, ['a']);
  },
);

test('a stalled upload is aborted after 30 s, and counts one attempt', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = times(1, isUpload, stall);
  await rig.shoot(phone, sessionId, 'a');
  await world.pass(29 * SECOND);
  expect(states(phone, sessionId)).toEqual(['uploading']);
  await world.pass(SECOND);
  expect(attemptsOf(phone)).toEqual([1]);
  expect(uploadsOf(phone, sessionId).cause).toBe('The connection stalled');
  await world.pass(10 * SECOND);
  await expectDelivered(phone, ['a']);
});

test('2 MB at 256 kbit/s completes at the first attempt, with progress on show', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const [total, bytesPerSecond] = [2_000_000, 32_000];
  phone.fault = only(isUpload, async (request, send) => {
    for (let loaded = 0; loaded < total; loaded += bytesPerSecond) {
      request.onUploadProgress({ loaded, progress: loaded / total });
      await new Promise((resolve) => world.after(SECOND, resolve));
    }
    return send();
  });
  await rig.shoot(phone, sessionId, 'a');
  await world.pass(50 * SECOND);
  const [photo] = phone.app.photos.list(sessionId).get().photos;
  expect(phone.app.photos.progress(photo.id).get()).toBe(0.8);
  await world.pass(13 * SECOND);
  await expectDelivered(phone, ['a']);
  expect(phone.requests.filter(isUpload)).toHaveLength(1);
});

test('2 MB that the system buffers at once gets the time that a slow link needs', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = only(isUpload, async (request, send) => {
    request.onUploadProgress({ loaded: 2_000_000, progress: 1 });
    await new Promise((resolve) => world.after(63 * SECOND, resolve));
    return send();
  });
  await rig.shoot(phone, sessionId, 'a', 'b');
  expect(states(phone, sessionId)).toEqual(['uploading', 'queued']);
  await world.pass(126 * SECOND);
  await expectDelivered(phone, ['a', 'b']);
  expect(phone.requests.filter(isUpload)).toHaveLength(2);
});

test.each([
  ['in airplane mode', (phone) => phone.connected.set(false), DAY],
  ['on a network that leads nowhere', (phone) => (phone.fault = cut), 2 * HOUR],
])('time %s uses no attempt', async (_name, loseSignal, duration) => {
  const { phone, sessionId } = await rig.phoneInSession();
  loseSignal(phone);
  await rig.shoot(phone, sessionId, 'a');
  await world.pass(duration);
  expect(attemptsOf(phone)).toEqual([0]);
});

test('an upload cut while the app is suspended uses no attempt', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = times(1, isUpload, stall);
  await rig.shoot(phone, sessionId, 'a');
  phone.foreground.set(false);
  await world.pass(30 * SECOND);
  await expectDelivered(phone, ['a']);
});

describe('an upload that keeps failing', () => {
  const failEightTimes = async () => {
    const { phone, sessionId } = await rig.phoneInSession();
    const triedAt = [];
    phone.fault = only(isUpload, () => triedAt.push(world.now) && cut());
    await rig.shoot(phone, sessionId, 'a');
    await world.pass(40 * MINUTE);
    phone.fault = null;
    return {
      phone,
      sessionId,
      waits: triedAt
        .slice(1)
        .map((at, index) => (at - triedAt[index]) / SECOND),
    };
  };

  test('backs off, and fails at the eighth attempt with its file kept', async () => {
    const { phone, sessionId, waits } = await failEightTimes();
    expect(waits).toEqual([10, 20, 40, 80, 160, 320, 600]);
    expect(states(phone, sessionId)).toEqual(['failed']);
    expect(uploadsOf(phone, sessionId)).toEqual({
      pending: 1,
      failed: 1,
      cause: 'The connection was cut',
    });
  });

  test.each([
    ['Retry all', (phone) => phone.app.photos.retry()],
    ['launch', (phone) => phone.launch()],
    ['foreground', (phone) => [false, true].forEach(phone.foreground.set)],
    ['reconnect', (phone) => [false, true].forEach(phone.connected.set)],
    ['the background task', (phone) => phone.app.drain()],
  ])('is tried afresh on %s', async (_name, wake) => {
    const { phone } = await failEightTimes();
    await wake(phone);
    await world.settle();
    await expectDelivered(phone, ['a']);
  });
});

test.each([
  [
    'a proxy answers 413',
    /proxy/,
    (phone) =>
      (phone.fault = times(
        1,
        isUpload,
        answeredBy(`${rig.impostorUrl}/too-large`),
      )),
  ],
  ["the server's disk is full", /disk is full/, () => rig.fillServerDisk(1)],
])(
  'when %s the cause is named, the file kept and the next photo sent',
  async (_name, cause, arrange) => {
    const { phone, sessionId } = await rig.phoneInSession();
    arrange(phone);
    await rig.shoot(phone, sessionId, 'a', 'b');
    expect(states(phone, sessionId)).toEqual(['queued', 'uploaded']);
    expect(uploadsOf(phone, sessionId).cause).toMatch(cause);
    await world.pass(10 * SECOND);
    await expectDelivered(phone, ['a', 'b']);
  },
);

test('a shot that cannot be compressed is kept and holds up no other', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.storage.cameraCache.set('broken', { name: 'broken' });
  await phone.app.photos.add(sessionId, 'broken');
  await rig.shoot(phone, sessionId, 'a');
  expect(await rig.shotsOnServer(phone)).toEqual(['a']);
  expect(uploadsOf(phone, sessionId)).toMatchObject({
    pending: 1,
    cause: expect.stringContaining('Not an image'),
  });
  expect(phone.storage.filesIn('pending')).toHaveLength(1);
});

test('a thumbnail that a flat battery left empty is made again', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.connected.set(false);
  await rig.shoot(phone, sessionId, 'a');
  for (const stored of phone.storage.filesIn('pending'))
    if (stored.file.part === 'thumbnail') stored.jpeg = Buffer.alloc(0);
  await rig.relaunch(phone);

  await rig.reconnectInOrder(phone);
  await world.pass(10 * SECOND);
  await expectDelivered(phone, ['a']);
});

test('a confirmation with another checksum deletes nothing', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = only(isUpload, async (_request, send) => {
    const reply = await send();
    return {
      ...reply,
      data: JSON.stringify({
        ...JSON.parse(reply.data),
        sha256: '0'.repeat(64),
      }),
    };
  });
  await rig.shoot(phone, sessionId, 'a');
  expect(phone.storage.filesIn('pending')).toHaveLength(2);
});

test.each([false, true])(
  'a photo deleted while it uploads ends up deleted (server has it: %s)',
  async (afterServer) => {
    const { phone, sessionId } = await rig.phoneInSession();
    await phone.app.setKeepLocalCopy(true);
    const gate = createGate({ afterServer });
    phone.fault = only(isUpload, gate.fault);
    await rig.shoot(phone, sessionId, 'a');
    await phone.app.photos.remove(sessionId, [
      phone.app.photos.list(sessionId).get().photos[0].id,
    ]);
    await world.settle();
    gate.release();
    await world.settle();
    await expectDelivered(phone, []);
    expect(states(phone, sessionId)).toEqual([]);
    expect(phone.storage.files.size).toBe(0);
  },
);

test('a kept copy shows offline, and goes when another device deletes its photo', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await phone.app.setKeepLocalCopy(true);
  await rig.shoot(phone, sessionId, 'a', 'b');
  phone.connected.set(false);
  await rig.relaunch(phone);
  const { photos } = phone.app.photos.list(sessionId).get();
  expect(photos.map(({ source }) => source.local.full.folder)).toEqual([
    'saved',
    'saved',
  ]);

  const other = await rig.secondPhone(phone);
  await other.app.photos.remove(sessionId, [photos[0].id]);
  await world.settle();
  phone.connected.set(true);
  await world.settle();
  expect(phone.storage.filesIn('saved').map(({ name }) => name)).toEqual([
    'b',
    'b',
  ]);
  expect(await phone.app.photos.localCopies()).toMatchObject({ count: 1 });
  await phone.app.photos.removeLocalCopies();
  expect(phone.storage.files.size).toBe(0);
});

test('there is no room for a shot under 200 MB', async () => {
  const phone = await rig.signedUpPhone();
  phone.storage.freeBytes = 199 * 2 ** 20;
  expect(await phone.app.photos.hasRoom()).toBe(false);
  phone.storage.freeBytes = 200 * 2 ** 20;
  expect(await phone.app.photos.hasRoom()).toBe(true);
});

test('a time zone that the server does not know keeps no photo from it', async () => {
  const phone = await rig.signedUpPhone();
  phone.timeZone = 'GMT+0530';
  await rig.shoot(phone, await rig.startSession(phone), 'a');
  await expectDelivered(phone, ['a']);
});
