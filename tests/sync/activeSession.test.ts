import { HOUR, MINUTE, SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import { useRig } from './support/rig';

const rig = useRig();
const { world, view, twoOfflinePhones, reconnectInOrder } = rig;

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
