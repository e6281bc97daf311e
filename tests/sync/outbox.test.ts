import { SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import { cut, isEdit, isUpload, times } from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world, type } = rig;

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
