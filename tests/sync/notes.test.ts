import { DAY, MINUTE, SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import {
  createGate,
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
const { world, type, view, twoOfflinePhones, reconnectInOrder } = rig;
const YEAR = 365 * DAY;

const keptNotes = async (phone, sessionId) =>
  (await phone.app.sessions.noteVersions(sessionId)).map(({ notes }) => notes);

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
