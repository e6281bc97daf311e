import { DAY, HOUR, MINUTE, SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import {
  createGate,
  cut,
  isEdit,
  isUpload,
  loseReply,
  only,
  repeat,
  stall,
  times,
} from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world, type, view } = rig;
const YEAR = 365 * DAY;

const keptNotes = async (phone, sessionId) =>
  (await phone.app.sessions.noteVersions(sessionId)).map(({ notes }) => notes);

const reconnectInOrder = async (...phones) => {
  for (const phone of phones) {
    phone.connected.set(true);
    await world.settle();
  }
  for (const phone of phones) await phone.app.refresh();
};

const twoOfflinePhones = async ({ clockErrorOfA = 0 } = {}) => {
  const { phone: a, sessionId } = await rig.phoneInSession();
  const b = await rig.secondPhone(a);
  a.clockErrorMs = clockErrorOfA;
  await a.app.refresh();
  for (const phone of [a, b]) phone.connected.set(false);
  await world.pass(MINUTE);
  return { a, b, sessionId };
};

test('text typed offline outlives a kill, and its status is true throughout', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.connected.set(false);
  type(phone, sessionId, 'Leak under the sink');
  expect(view(phone, sessionId).notesStatus).toBe('saving');
  await world.settle();
  expect(view(phone, sessionId).notesStatus).toBe('saved');

  await rig.relaunch(phone);
  expect(view(phone, sessionId)).toMatchObject({
    notes: 'Leak under the sink',
    notesStatus: 'saved',
  });
  expect(
    phone.app.sessions.ids({ query: 'SINK leak', from: null, to: null }).get(),
  ).toEqual([sessionId]);

  const gate = createGate();
  phone.fault = only(isEdit, gate.fault);
  phone.connected.set(true);
  await world.settle();
  expect(view(phone, sessionId).notesStatus).toBe('syncing');
  gate.release();
  await world.settle();
  expect(view(phone, sessionId).notesStatus).toBe('synced');
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { notes: 'Leak under the sink' },
  ]);
});

test('keystrokes fold into one request, but never into one already sent', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const gate = createGate({ afterServer: true });
  phone.fault = only(isEdit, gate.fault);
  for (const text of ['a', 'ab']) type(phone, sessionId, text);
  await world.pass(SECOND);
  for (const text of ['abc', 'abcd']) type(phone, sessionId, text);
  gate.release();
  await world.pass(SECOND);
  expect(
    phone.requests.filter(isEdit).map(({ data }) => JSON.parse(data).notes),
  ).toEqual(['ab', 'abcd']);
  expect(view(phone, sessionId)).toMatchObject({
    notes: 'abcd',
    notesStatus: 'synced',
    noteVersionCount: 0,
  });
});

test('a full device says that the text is not saved, and still sends it', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.storage.freeBytes = 0;
  type(phone, sessionId, 'No room');
  await world.settle();
  expect(view(phone, sessionId).notesStatus).toBe('unsaved');
  await world.pass(SECOND);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { notes: 'No room' },
  ]);
});

test.each(['a then b', 'b then a'])(
  'the later of two offline edits wins, and the other can be restored (%s)',
  async (order) => {
    const { a, b, sessionId } = await twoOfflinePhones();
    type(a, sessionId, 'From A');
    await world.pass(MINUTE);
    type(b, sessionId, 'From B');
    await reconnectInOrder(...(order === 'a then b' ? [a, b] : [b, a]));
    for (const phone of [a, b])
      expect(view(phone, sessionId)).toMatchObject({
        notes: 'From B',
        noteVersionCount: 1,
      });

    const [version] = await a.app.sessions.noteVersions(sessionId);
    await a.app.sessions.restoreNoteVersion(sessionId, version);
    await reconnectInOrder(a, b);
    for (const phone of [a, b])
      expect(view(phone, sessionId)).toMatchObject({
        notes: 'From A',
        noteVersionCount: 0,
      });
  },
);

test("a stale device's address and end leave the other's notes and title standing", async () => {
  const { a, b, sessionId } = await twoOfflinePhones();
  type(a, sessionId, 'From A');
  await a.app.sessions.setTitle(sessionId, 'Boiler job');
  await world.pass(MINUTE);
  await b.app.sessions.setAddress(sessionId, ' 14 Elm Street ');
  await b.app.sessions.end(sessionId);
  expect(view(b, sessionId).title).toBe('14 Elm Street');
  await reconnectInOrder(a, b);
  const merged = {
    notes: 'From A',
    title: 'Boiler job',
    address: '14 Elm Street',
    status: 'ended',
    noteVersionCount: 0,
  };
  for (const phone of [a, b])
    expect(view(phone, sessionId)).toMatchObject({
      ...merged,
      locationSource: 'manual',
      lat: 41.88,
    });
});

test.each([
  [YEAR, 'a'],
  [YEAR, 'b'],
  [-YEAR, 'a'],
  [-YEAR, 'b'],
])(
  "with A's clock wrong by %d ms, the edit really made last (%s) wins",
  async (clockErrorOfA, last) => {
    const { sessionId, ...phones } = await twoOfflinePhones({ clockErrorOfA });
    await rig.relaunch(phones.a);
    for (const name of last === 'a' ? ['b', 'a'] : ['a', 'b']) {
      type(phones[name], sessionId, name);
      await world.pass(MINUTE);
    }
    await reconnectInOrder(phones.b, phones.a);
    for (const phone of Object.values(phones))
      expect(view(phone, sessionId).notes).toBe(last);
  },
);

test.each([YEAR, -YEAR])(
  'a clock that jumps %d ms offline leaves both agreed, and both texts kept',
  async (jump) => {
    const { a, b, sessionId } = await twoOfflinePhones();
    a.clockErrorMs = jump;
    type(a, sessionId, 'From A');
    type(b, sessionId, 'From B');
    await reconnectInOrder(a, b);
    expect(view(a, sessionId).notes).toBe(view(b, sessionId).notes);
    expect(
      [view(a, sessionId).notes, ...(await keptNotes(a, sessionId))].sort(),
    ).toEqual(['From A', 'From B']);
  },
);

test('a request that is repeated, loses its reply or arrives after a newer one raises no notice', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  let replayFirst;
  for (const [text, fault] of [
    ['one', (_request, send) => (replayFirst = send)()],
    ['two', repeat],
    ['three', loseReply],
    ['four', null],
  ]) {
    phone.fault = fault && times(1, isEdit, fault);
    type(phone, sessionId, text);
    await world.pass(SECOND);
  }
  await world.pass(10 * SECOND);
  await replayFirst();
  await phone.app.refresh();
  expect(view(phone, sessionId)).toMatchObject({
    notes: 'four',
    notesStatus: 'synced',
    noteVersionCount: 0,
  });
});

test.each(['a then b', 'b then a'])(
  'of two sessions started offline, the later stays active (%s)',
  async (order) => {
    const { a, b } = await twoOfflinePhones();
    await rig.startSession(a);
    await world.pass(MINUTE);
    const later = await rig.startSession(b);
    await reconnectInOrder(...(order === 'a then b' ? [a, b] : [b, a]));
    expect([a, b].map((phone) => phone.app.sessions.activeId.get())).toEqual([
      later,
      later,
    ]);
    expect(
      (await rig.sessionsOnServer(a)).filter(({ endedAt }) => !endedAt),
    ).toMatchObject([{ id: later }]);
  },
);

test('reopening a session offline ends the active one, there and on the server', async () => {
  const { phone, sessionId: first } = await rig.phoneInSession();
  phone.connected.set(false);
  const second = await rig.startSession(phone);
  expect(view(phone, first).status).toBe('ended');
  await phone.app.sessions.reopen(first);
  expect([first, second].map((id) => view(phone, id).status)).toEqual([
    'active',
    'ended',
  ]);
  await world.pass(SECOND);
  await reconnectInOrder(phone);
  expect(
    (await rig.sessionsOnServer(phone)).filter(({ endedAt }) => !endedAt),
  ).toMatchObject([{ id: first }]);
});

test('a session idle for 12 hours ends, at its last photo, when the app next opens', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await world.pass(MINUTE);
  await rig.shoot(phone, sessionId, 'a');
  const { lastPhotoAt } = view(phone, sessionId);
  phone.connected.set(false);
  await world.pass(12 * HOUR);
  expect(view(phone, sessionId).status).toBe('active');
  await rig.relaunch(phone);
  expect(view(phone, sessionId).endedAt).toBe(lastPhotoAt);
  await reconnectInOrder(phone);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { endedAt: new Date(lastPhotoAt) },
  ]);
});

test('a stale device does not auto-end a session that another is still using', async () => {
  const { a, b, sessionId } = await twoOfflinePhones();
  await world.pass(13 * HOUR);
  await rig.shoot(a, sessionId, 'a');
  await rig.relaunch(b);
  await reconnectInOrder(a, b);
  expect([a, b].map((phone) => view(phone, sessionId).status)).toEqual([
    'active',
    'active',
  ]);
});

test('an edit reaches a watching device within 5 s, even while an upload hangs', async () => {
  const { phone: a, sessionId } = await rig.phoneInSession();
  const b = await rig.secondPhone(a);
  b.app.sessions.watch(sessionId);
  a.fault = only(isUpload, stall);
  await rig.shoot(a, sessionId, 'a');
  const text = '🔧👩🏽‍🔧 مرحبا\r\n\n <b>&amp;</b> e\u0301 ';
  type(a, sessionId, text);
  await world.pass(5 * SECOND);
  expect(view(b, sessionId).notes).toBe(text);
});

test('a caption waits for its photo, and then follows it', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = times(1, isUpload, cut);
  await rig.shoot(phone, sessionId, 'a');
  const photos = phone.app.photos.list(sessionId);
  await phone.app.photos.setCaption(
    sessionId,
    photos.get().photos[0].id,
    'Cracked tile',
  );
  await world.pass(SECOND);
  expect(phone.requests.filter(isEdit)).toEqual([]);
  await world.pass(10 * SECOND);

  const other = await rig.secondPhone(phone);
  other.app.sessions.watch(sessionId);
  await world.settle();
  expect(other.app.photos.list(sessionId).get()).toMatchObject({
    complete: true,
    photos: [{ caption: 'Cracked tile' }],
  });
});

test('a refused edit is shown with its text, and holds up no other', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const tooLong = 'x'.repeat(5001);
  type(phone, sessionId, tooLong);
  await phone.app.sessions.setTitle(sessionId, 'Roof');
  await world.pass(SECOND);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { title: 'Roof', notes: '' },
  ]);
  expect(phone.app.recovery.refused.get()).toMatchObject([
    {
      subject: 'Notes for Roof',
      reason: expect.stringContaining('5,000'),
      text: tooLong,
    },
  ]);

  type(phone, sessionId, 'Shorter');
  await world.pass(SECOND);
  expect(phone.app.recovery.refused.get()).toEqual([]);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { notes: 'Shorter' },
  ]);
});

test('a link shows the title as last edited, and needs a connection', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await rig.shoot(phone, sessionId, 'a');
  const link = {
    id: crypto.randomUUID(),
    scope: 'session',
    sessionId,
    expiresInDays: 7,
  };
  phone.fault = times(1, isEdit, cut);
  await phone.app.sessions.setTitle(sessionId, 'Roof');
  await world.pass(SECOND);
  expect((await phone.app.links.create(link)).title).toBe('Roof');

  phone.connected.set(false);
  await expect(phone.app.links.create(link)).rejects.toThrow(
    "You're offline — links need a connection",
  );
});
