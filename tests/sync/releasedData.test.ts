import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../backend/db/models/users';
import { sha256, tinyJpeg } from '../support/jpegs';
import released from './released/phone-0.1.0.json';
import { useRig } from './support/rig';

const rig = useRig();

const asText = (records) =>
  new Map(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );

/** The data set's own user gets an account on this server, and its files get a picture. */
const phoneWithReleasedData = async () => {
  const phone = await rig.signedUpPhone();
  phone.kill();
  const { db } = rig.server.services;
  const [account] = await db
    .delete(users)
    .where(eq(users.id, phone.userId))
    .returning();
  await db.insert(users).values({ ...account, id: released.keychain.user.id });

  const keychain = JSON.stringify({
    ...released.keychain,
    serverUrl: rig.server.url,
  });
  Object.assign(phone.storage, {
    keychain,
    work: asText(released.work),
    cache: asText(released.cache),
  });
  for (const [index, { path, ...stored }] of released.files.entries()) {
    const jpeg = await tinyJpeg(index);
    phone.storage.files.set(path, { ...stored, jpeg, thumbnail: jpeg });
    phone.storage.shotNames.set(sha256(jpeg), stored.name);
  }
  return phone;
};

test('what release 0.1.0 stored on a phone opens whole, and its unsent work is sent', async () => {
  const phone = await phoneWithReleasedData();
  phone.connected.set(false);
  await rig.relaunch(phone);
  const { sessions, photos, recovery, user } = phone.app;
  const ids = sessions.ids().get();
  const texts = [
    { title: 'Café 🔧', notes: 'Unsent notes' },
    { title: '14 Elm Street', notes: 'Synced notes' },
  ];
  expect(ids.map((id) => sessions.view(id).get())).toMatchObject(texts);
  expect(ids.map((id) => photos.list(id).get().photos)).toMatchObject([
    [
      { uploadState: 'queued', caption: 'Unsent caption' },
      { uploadState: 'queued' },
    ],
    [
      {
        uploadState: 'uploaded',
        source: { local: { full: { folder: 'saved' } } },
      },
    ],
  ]);
  expect(recovery.stranded.get()).toMatchObject([
    { title: 'Deleted elsewhere', notes: 'Stranded notes' },
  ]);
  expect(user.get().keepLocalCopy).toBe(false);

  phone.connected.set(true);
  await rig.world.settle();
  await rig.signIn(phone, phone.account);
  // This server never had the kept photo, so that is sent too.
  expect(await rig.shotsOnServer(phone)).toEqual(['compressed', 'kept', 'raw']);
  expect(await rig.sessionsOnServer(phone)).toContainEqual(
    expect.objectContaining(texts[0]),
  );
});
