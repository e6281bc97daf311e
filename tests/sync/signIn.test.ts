import { HOUR, MINUTE, SECOND } from '@work-photos/shared/durations';
import { expect, test } from 'vitest';
import {
  answeredBy,
  cut,
  isEdit,
  isUpload,
  loseReply,
  only,
  times,
} from './support/faults';
import { useRig } from './support/rig';

const rig = useRig();
const { world, type } = rig;
const isRefresh = ({ url }) => url.endsWith('/auth/refresh');

const expireAccessToken = () => (world.now += HOUR);

test('calls that meet an expired token at once cause one refresh', async () => {
  const { phone } = await rig.phoneInSession();
  expireAccessToken();
  await Promise.all([
    phone.app.links.list(),
    phone.app.links.list(),
    phone.app.links.list(),
    phone.app.refresh(),
  ]);
  expect(phone.requests.filter(isRefresh)).toHaveLength(1);
});

test.each([
  ['loses its reply', () => loseReply],
  [
    'gets a 401 from something else',
    () => answeredBy(`${rig.impostorUrl}/unauthorized`),
  ],
])('a refresh that %s signs no one out', async (_name, fault) => {
  const { phone } = await rig.phoneInSession();
  expireAccessToken();
  phone.fault = times(1, isRefresh, fault());
  await phone.app.refresh();
  await rig.relaunch(phone);
  expect(await phone.app.links.list()).toEqual([]);
});

test('after a forced sign-out, unsent work waits for its own user and no other sees it', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  const owner = phone.account;
  phone.fault = only((request) => isUpload(request) || isEdit(request), cut);
  await rig.shoot(phone, sessionId, 'a');
  type(phone, sessionId, 'Unsent');
  await rig.endSignIn(phone);
  phone.fault = null;
  await world.pass(SECOND);
  expect(phone.auth).toMatchObject({ status: 'signedOut', expired: true });
  expect(phone.storage.allText()).not.toContain('Elm');

  await rig.signUp(phone);
  expect(phone.app.sessions.ids().get()).toEqual([]);
  expect(phone.app.unsent.get()).toMatchObject({ pending: 0, edits: 0 });
  expect(await rig.shotsOnServer(phone)).toEqual([]);
  await phone.engine.signOut();

  await rig.signIn(phone, owner);
  expect(await rig.shotsOnServer(phone)).toEqual(['a']);
  expect(await rig.sessionsOnServer(phone)).toMatchObject([
    { notes: 'Unsent' },
  ]);
});

test('a keychain that cannot be read is not a sign-out', async () => {
  const { phone } = await rig.phoneInSession();
  const { storage } = phone;
  const stored = storage.keychain;
  Object.defineProperty(storage, 'keychain', {
    configurable: true,
    get() {
      throw new Error('The keychain is locked');
    },
  });
  await rig.relaunch(phone);
  expect(phone.auth).toEqual({
    status: 'unreadable',
    message: 'The keychain is locked',
  });
  Object.defineProperty(storage, 'keychain', { value: stored, writable: true });
  await phone.engine.start();
  expect(phone.app.sessions.ids().get()).toHaveLength(1);
});

test('deleting the account leaves nothing on the phone, even if it is killed part-way', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await phone.app.setKeepLocalCopy(true);
  await rig.shoot(phone, sessionId, 'kept');
  phone.fault = only(isUpload, cut);
  await rig.shoot(phone, sessionId, 'pending');
  phone.stepsToLive = 5;
  await phone.untilKilled(phone.engine.deleteAccount());
  expect(phone.storage.files.size).toBe(4);

  await rig.relaunch(phone);
  expect(phone.auth.status).toBe('signedOut');
  expect(phone.storage.files.size).toBe(0);
  expect(phone.storage.allText()).not.toContain(phone.userId);
});

const isAccountDeletion = ({ method, url }) =>
  method === 'delete' && url.endsWith('/account');

test('deleting the account leaves nothing on the phone when its reply is lost', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await phone.app.setKeepLocalCopy(true);
  await rig.shoot(phone, sessionId, 'kept');
  phone.fault = only(isAccountDeletion, loseReply);
  await expect(phone.engine.deleteAccount()).rejects.toThrow();
  await world.pass(MINUTE);
  expect(phone.auth).toMatchObject({ status: 'signedOut', expired: false });
  expect(phone.storage.files.size).toBe(0);
  expect(phone.storage.allText()).not.toContain(phone.userId);
});

test('a deletion that never arrived costs no photo at a later forced sign-out', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.fault = only(
    (request) => isAccountDeletion(request) || isUpload(request),
    cut,
  );
  await expect(phone.engine.deleteAccount()).rejects.toThrow();
  await rig.shoot(phone, sessionId, 'a');
  await rig.endSignIn(phone);
  phone.fault = null;
  await world.pass(MINUTE);
  expect(phone.auth).toMatchObject({ status: 'signedOut', expired: true });
  await rig.signIn(phone, phone.account);
  expect(await rig.shotsOnServer(phone)).toEqual(['a']);
});

test('a damaged cache is pulled again', async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  phone.kill();
  for (const key of phone.storage.cache.keys())
    if (key.includes('/sessions/')) phone.storage.cache.set(key, '[{"id');
  await rig.relaunch(phone);
  expect(phone.app.sessions.ids().get()).toEqual([sessionId]);
});

test("a photo's signed URL is renewed before its hour is up", async () => {
  const { phone, sessionId } = await rig.phoneInSession();
  await rig.shoot(phone, sessionId, 'a');
  const [{ id }] = phone.app.photos.list(sessionId).get().photos;
  const currentUrl = () => phone.app.photos.remoteUrl.get()(id, 'thumbnail');
  const first = currentUrl();
  await world.pass(HOUR + SECOND);
  expect((await fetch(first)).ok).toBe(false);
  expect((await fetch(currentUrl())).ok).toBe(true);
});
