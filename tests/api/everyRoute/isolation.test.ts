import { randomUUID } from 'node:crypto';
import { ownerMediaPath } from '@work-photos/shared/protocol';
import { beforeEach, expect, test } from 'vitest';
import { tinyJpeg } from '../../support/jpegs';
import {
  at,
  createSession,
  tryUpload,
  uploadPhoto,
} from '../../support/records';
import { outcome, withServer } from '../../support/withServer';
import { furnish, pathOf, routes, validRequest } from './routes';

const world = withServer();
const guarded = routes.filter(({ needsSignIn }) => needsSignIn);
const namingRecords = guarded.filter(({ name }) =>
  /{|^POST \/(sessions|links)/.test(name),
);
let records;
let stranger;

const allOwned = () => {
  const path = `/sessions/${records.session.id}`;
  const paths = [
    '/account',
    '/sessions',
    '/links',
    '/changes',
    `${path}/photos`,
    `${path}/note-versions`,
    records.photo.urls.original,
  ];
  return Promise.all(
    paths.map(async (path) => (await world.owner.get(path)).body),
  );
};
const send = async (api, route) => {
  const { parameters, body } = await validRequest(route, records);
  return api.send(route.method, pathOf(route.template, parameters), body);
};

beforeEach(async () => {
  records = await furnish(world.owner);
  stranger = await world.server.signUp();
});

test.each(namingRecords)(
  "$name treats another account's record as unknown",
  async (route) => {
    const before = await allOwned();
    expect([
      (await send(stranger, route)).status,
      (await send(stranger, route)).status,
    ]).toEqual([404, 404]);
    expect(await allOwned()).toEqual(before);
    expect((await send(world.owner, route)).status).toBeLessThan(300);
  },
);

test("the other routes show and change nothing of another account's", async () => {
  const before = await allOwned();
  const others = guarded.filter((route) => !namingRecords.includes(route));
  // Last, since it ends the stranger's sign-in.
  for (const route of others.toSorted(
    (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'),
  )) {
    const { status, bytes } = await send(stranger, route);
    expect(status, route.name).toBeLessThan(300);
    expect(bytes.toString()).not.toMatch(
      new RegExp(`Private|${world.owner.userId}|${records.session.id}`),
    );
  }
  expect(await allOwned()).toEqual(before);
});

test('every route that is not public needs a sign-in', async () => {
  for (const route of guarded)
    expect(outcome(await send(world.server.api, route)), route.name).toBe(
      '401 not_signed_in',
    );
});

test("another account's ids are no use inside one's own records", async () => {
  const { session, version, link } = records;
  const picture = await tinyJpeg(1);
  const photo = await uploadPhoto(world.owner, session.id, { photo: picture });
  const before = await allOwned();
  const own = await createSession(stranger);
  await uploadPhoto(stranger, own.id);
  const { mediaPass } = (await stranger.get('/changes')).body;
  const share = (fields) =>
    stranger.post('/links', { sessionId: own.id, expiresInDays: 1, ...fields });

  expect(
    outcome(
      await tryUpload(stranger, own.id, { id: photo.id, photo: picture }),
    ),
  ).toBe('404 photo_not_found');
  expect(
    outcome(
      await stranger.get(ownerMediaPath(mediaPass, photo.id, 'original')),
    ),
  ).toBe('404 photo_not_found');
  expect([400, 404]).toContain(
    (await share({ scope: 'photos', photoIds: [photo.id] })).status,
  );
  expect((await share({ scope: 'session', id: link.id })).status).toBe(404);
  await stranger.delete(`/sessions/${own.id}/note-versions/${version.id}`);
  expect((await stranger.get('/sessions?q=private')).body.sessions).toEqual([]);
  expect(await allOwned()).toEqual(before);
});

test("another account's receipts and deleted ids block nothing", async () => {
  const edit = {
    title: 'Mine',
    updatedAt: at(5),
    deviceId: 'same',
    sequence: 1,
  };
  const id = randomUUID();
  await stranger.patch(`/sessions/${(await createSession(stranger)).id}`, edit);
  await stranger.delete(`/photos/${id}`);
  expect(
    (await world.owner.patch(`/sessions/${records.session.id}`, edit)).body
      .title,
  ).toBe('Mine');
  expect(
    outcome(await tryUpload(world.owner, records.session.id, { id })),
  ).toBe('201');
});
