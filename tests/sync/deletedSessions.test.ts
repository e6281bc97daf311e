import { SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import { useRig } from './support/rig';

const rig = useRig();
const { world, type, view } = rig;

const strandWork = async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const other = await rig.secondPhone(phone);
  phone.connected.set(false);
  await rig.shoot(phone, sessionId, 'a', 'b');
  await phone.app.photos.setCaption(
    sessionId,
    phone.app.photos.list(sessionId).get().photos[0].id,
    'Meter',
  );
  type(phone, sessionId, 'Unsent notes');
  await other.app.sessions.remove(sessionId);
  phone.connected.set(true);
  await world.settle();
  return { phone, sessionId };
};

const expectMoved = async (phone) => {
  expect(await rig.shotsOnServer(phone)).toEqual(['a', 'b']);
  const sessions = await rig.sessionsOnServer(phone);
  expect(sessions).toMatchObject([
    { title: '12 Elm Street', notes: 'Unsent notes', photoCount: 2 },
  ]);
  expect(
    phone.app.photos
      .list(sessions[0].id)
      .get()
      .photos.map(({ caption }) => caption),
  ).toEqual(['Meter', '']);
  expect(phone.app.recovery.stranded.get()).toEqual([]);
  expect(phone.storage.files.size).toBe(0);
};

test('a session deleted elsewhere stays deleted, and its unsent work can move to a new one', async () => {
  const { phone, sessionId } = await strandWork();
  await rig.relaunch(phone);
  expect(phone.app.sessions.ids().get()).toEqual([]);
  expect(await rig.sessionsOnServer(phone)).toEqual([]);
  expect(phone.app.recovery.stranded.get()).toEqual([
    { sessionId, title: '12 Elm Street', photoCount: 2, notes: 'Unsent notes' },
  ]);

  await phone.app.recovery.moveToNewSession(sessionId);
  await world.settle();
  await expectMoved(phone);
});

test('a move that is killed at any step carries on without loss', async () => {
  let steps = 0;
  for (let killed = true; killed; steps += 1) {
    const { phone, sessionId } = await strandWork();
    phone.connected.set(false);
    phone.stepsToLive = steps;
    await phone.untilKilled(phone.app.recovery.moveToNewSession(sessionId));
    killed = !phone.alive;
    await rig.relaunch(phone);
    if (phone.app.recovery.stranded.get().length > 0)
      await phone.app.recovery.moveToNewSession(sessionId);
    phone.connected.set(true);
    await world.settle();
    await expectMoved(phone);
  }
  expect(steps).toBeGreaterThan(15);
});

test('stranded work that is discarded leaves nothing', async () => {
  const { phone, sessionId } = await strandWork();
  await phone.app.recovery.discardStranded(sessionId);
  await world.settle();
  expect(phone.storage.files.size).toBe(0);
  expect(phone.storage.allText()).not.toMatch(/Elm|Unsent|Meter/);
});

test('a shot or a keystroke that comes just after the deletion is offered back too', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const base = view(phone, sessionId).notesUpdatedAt;
  await (await rig.secondPhone(phone)).app.sessions.remove(sessionId);
  await phone.app.refresh();
  expect(phone.app.recovery.stranded.get()).toEqual([]);
  phone.app.sessions.setNotes(sessionId, 'Late', base);
  await rig.shoot(phone, sessionId, 'a');
  expect(phone.app.recovery.stranded.get()).toEqual([
    { sessionId, title: '12 Elm Street', photoCount: 1, notes: 'Late' },
  ]);
});

test("deleting confirms the server's count, needs a connection, and leaves nothing on the phone", async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await phone.app.setKeepLocalCopy(true);
  await rig.shoot(phone, sessionId, 'a');
  type(phone, sessionId, 'Private');
  await world.pass(SECOND);
  await rig.shoot(await rig.secondPhone(phone), sessionId, 'b');
  expect(await phone.app.sessions.previewDelete(sessionId)).toEqual({
    uploaded: 2,
    pending: 0,
  });

  phone.connected.set(false);
  await expect(phone.app.sessions.remove(sessionId)).rejects.toThrow(/offline/);
  phone.connected.set(true);
  await world.settle();
  await phone.app.sessions.remove(sessionId);
  await world.settle();
  expect(phone.storage.files.size).toBe(0);
  expect(phone.storage.allText()).not.toMatch(/Elm|Private/);
});

test('a session that was never sent can be deleted offline', async () => {
  const phone = await rig.signedUpPhone();
  phone.connected.set(false);
  const sessionId = await rig.startSession(phone);
  await rig.shoot(phone, sessionId, 'a');
  await phone.app.sessions.remove(sessionId);
  phone.connected.set(true);
  await rig.relaunch(phone);
  expect(await rig.sessionsOnServer(phone)).toEqual([]);
  expect(phone.storage.files.size).toBe(0);
});

test('moved notes that the server refuses hold up no photo', async () => {
  const { phone, sessionId } = await strandWork();
  phone.app.sessions.setNotes(sessionId, 'Bad \0 paste', null);
  await phone.app.recovery.moveToNewSession(sessionId);
  await world.settle();
  expect(await rig.shotsOnServer(phone)).toEqual(['a', 'b']);
  expect(phone.app.recovery.refused.get()).toMatchObject([
    { text: 'Bad \0 paste' },
  ]);
});
