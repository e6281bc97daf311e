import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { photos } from '../../backend/db/models/photos';
import { sessions } from '../../backend/db/models/sessions';
import { isUpload } from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world } = rig;

const phoneWithCopies = async (...names) => {
  const { phone, sessionId } = await rig.phoneInSession();
  await phone.app.setKeepLocalCopy(true);
  const backup = await rig.sessionsOnServer(phone);
  await rig.shoot(phone, sessionId, ...names);
  return { phone, sessionId, backup };
};

/** What a restore does to one account, without the seconds that the command takes. */
const restore = async ({ userId }, sessionRows) => {
  const { services } = rig.server;
  await services.db.delete(sessions).where(eq(sessions.ownerId, userId));
  for (const row of sessionRows) await services.db.insert(sessions).values(row);
  services.epoch = randomUUID();
  expect(await services.db.$count(photos, eq(photos.ownerId, userId))).toBe(0);
};

const sync = async (phone) => {
  await phone.untilKilled(phone.app.refresh());
  await world.settle();
};
const expectSentAndKept = async (phone, names) => {
  expect(await rig.shotsOnServer(phone)).toEqual(names);
  expect(phone.storage.filesIn('pending')).toEqual([]);
  expect(phone.storage.filesIn('saved')).toHaveLength(2 * names.length);
};

test('a copy that the server lost shows as waiting, and removing local copies spares it', async () => {
  const { phone, sessionId, backup } = await phoneWithCopies('a');
  await restore(phone, backup);
  rig.fillServerDisk(1);
  await sync(phone);
  expect(phone.app.photos.list(sessionId).get().photos).toMatchObject([
    { uploadState: 'queued' },
  ]);

  await phone.app.photos.removeLocalCopies();
  await phone.app.drain();
  expect(await rig.shotsOnServer(phone)).toEqual(['a']);
});

test('a kill at any step of sending copies again loses none, and they stay kept with the setting off', async () => {
  let steps = 0;
  for (let killed = true; killed; steps += 1) {
    const { phone, backup } = await phoneWithCopies('a', 'b');
    await phone.app.setKeepLocalCopy(false);
    await world.settle();
    await restore(phone, backup);
    phone.stepsToLive = steps;
    await sync(phone);
    killed = !phone.alive;
    await rig.relaunch(phone);
    await expectSentAndKept(phone, ['a', 'b']);
    await rig.dropPhones();
  }
  expect(steps).toBeGreaterThan(20);
});

test('copies of a session that neither side knows any more are recovered', async () => {
  const { phone } = await phoneWithCopies('a', 'b');
  await phone.engine.signOut();
  await restore(phone, []);
  await rig.signIn(phone, phone.account);
  await expectSentAndKept(phone, ['a', 'b']);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { title: 'Recovered session', photoCount: 2 },
  ]);
});

test('no copy is sent again that the server has, or that was deleted on purpose', async () => {
  const { phone, sessionId } = await phoneWithCopies('a', 'b');
  const doomedId = await rig.startSession(phone);
  await rig.shoot(phone, doomedId, 'c');
  const [first] = phone.app.photos.list(sessionId).get().photos;
  const other = await rig.secondPhone(phone);
  await phone.engine.signOut();
  await other.app.photos.remove(sessionId, [first.id]);
  await other.app.sessions.remove(doomedId);
  await world.settle();

  await rig.signIn(phone, phone.account);
  rig.server.services.epoch = randomUUID();
  await rig.relaunch(phone);
  await expectSentAndKept(phone, ['b']);
  expect(phone.requests.filter(isUpload)).toHaveLength(3);
});
