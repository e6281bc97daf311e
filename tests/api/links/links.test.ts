import { randomUUID } from 'node:crypto';
import { DAY } from '@work-photos/shared/durations';
import { shareLinkSchema } from '@work-photos/shared/schemas/link';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addressesIn, createLink, shareSession } from '../../support/links';
import { at, createSession, uploadPhoto } from '../../support/records';
import { seedPhotos } from '../../support/seeding';
import { startTestServer } from '../../support/testServer';
import { idsOf } from '../../support/withServer';

let server, owner;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void (owner = await server.signUp()));

const liveLinks = async (account = owner) =>
  (await account.get('/links')).body.links;
const tryLink = (sessionId, fields = {}, account = owner) =>
  account.post('/links', {
    scope: 'session',
    sessionId,
    expiresInDays: 7,
    ...fields,
  });

test('a new link has a token of 32 letters and digits, at the origin that the app called', async () => {
  const { link, session, photos } = await shareSession(owner);
  expect(shareLinkSchema.parse(link)).toEqual(link);
  expect(link).toMatchObject({
    token: expect.stringMatching(/^[A-Za-z0-9]{32}$/),
    url: `${server.url}/s/${link.token}`,
    ownerId: owner.userId,
    sessionId: session.id,
    title: session.title,
    photoIds: idsOf(photos),
    revoked: false,
    viewCount: 0,
  });
});

test('PUBLIC_URL is the base of a link and of its preview picture', async () => {
  const env = { PUBLIC_URL: 'https://photos.example.com/' };
  const other = await startTestServer({ env });
  const { link } = await shareSession(await other.signUp(), [{}]);
  const page = await other.api.get(`/s/${link.token}`);
  await other.stop();
  expect(link.url).toBe(`https://photos.example.com/s/${link.token}`);
  expect(addressesIn(page.body).cover).toMatch(
    /^https:\/\/photos\.example\.com\/shared\//,
  );
});

test.each([1, 7, 30, null])('a link lasts %s days', async (expiresInDays) => {
  const { session } = await shareSession(owner, [{}]);
  const link = await createLink(owner, session.id, { expiresInDays });
  expect(
    link.expiresAt && Date.parse(link.expiresAt) - Date.parse(link.createdAt),
  ).toBe(expiresInDays && expiresInDays * DAY);
});

test('a double tap or a retry makes one link', async () => {
  const session = await createSession(owner);
  await uploadPhoto(owner, session.id);
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => tryLink(session.id, { id })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  const [link, ...others] = await liveLinks();
  expect(others).toEqual([]);
  for (const reply of replies) expect(reply.body).toEqual(link);
});

test('a selection holds each chosen photo once, in the order taken', async () => {
  const { session, photos } = await shareSession(
    owner,
    [30, 20, 10].map((second) => ({ takenAt: at(second) })),
  );
  const link = await createLink(owner, session.id, {
    scope: 'photos',
    photoIds: [photos[0].id, photos[2].id, photos[0].id.toUpperCase()],
  });
  expect(link.photoIds).toEqual([photos[2].id, photos[0].id]);
});

test('a selection can be a whole session of 5,000 photos', async () => {
  const session = await createSession(owner);
  const photoIds = await seedPhotos(server.services, session, 5000);
  const link = await createLink(owner, session.id, {
    scope: 'photos',
    photoIds,
  });
  expect(link.photoIds).toEqual(photoIds);
});

test('no link is made to nothing, or to a photo of another session', async () => {
  const elsewhere = await uploadPhoto(owner, (await createSession(owner)).id);
  const session = await createSession(owner);
  const empty = await tryLink(session.id);
  expect([empty.status, empty.body.code]).toEqual([400, 'nothing_to_share']);

  const photoIds = idsOf([await uploadPhoto(owner, session.id), elsewhere]);
  const mixed = await tryLink(session.id, { scope: 'photos', photoIds });
  expect([mixed.status, mixed.body.code]).toEqual([404, 'photo_not_found']);
  expect(await liveLinks()).toEqual([]);
});

test.each([
  { expiresInDays: 2 },
  { expiresInDays: undefined },
  { scope: 'photos' },
  { scope: 'photos', photoIds: ['x'] },
  { photoIds: [randomUUID()] },
])('%j is refused as invalid', async (fields) => {
  const { session } = await shareSession(owner, [{}]);
  expect((await tryLink(session.id, fields)).status).toBe(400);
});

test('the list holds live links, newest first, under the title as last edited', async () => {
  const { session, link: first } = await shareSession(owner, [{}]);
  const revoked = await createLink(owner, session.id);
  const last = await createLink(owner, session.id);
  for (let repeat = 0; repeat < 2; repeat += 1)
    expect((await owner.post(`/links/${revoked.id}/revoke`)).status).toBe(204);
  await owner.patch(`/sessions/${session.id}`, {
    title: 'Roof',
    updatedAt: at(9),
  });
  expect(await liveLinks()).toEqual(
    [last, first].map((link) => ({ ...link, title: 'Roof' })),
  );
  expect((await server.api.get(first.url)).body).toContain('>Roof</h1>');
});

test('a deleted session takes no link', async () => {
  const { session } = await shareSession(owner, [{}]);
  await owner.delete(`/sessions/${session.id}`);
  expect((await tryLink(session.id)).body.code).toBe('session_deleted');
});

test('another account can neither see, make, take over nor revoke a link', async () => {
  const { session, photos, link } = await shareSession(owner, [{}]);
  const stranger = await server.signUp();
  const own = await shareSession(stranger, [{}]);
  const selection = { scope: 'photos', photoIds: idsOf(photos) };
  const replies = [
    await tryLink(session.id, {}, stranger),
    await tryLink(own.session.id, selection, stranger),
    await tryLink(own.session.id, { id: link.id }, stranger),
    await stranger.post(`/links/${link.id}/revoke`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await liveLinks(stranger)).toEqual([own.link]);
  expect(await liveLinks()).toEqual([link]);
});

test('the link routes need a sign-in', async () => {
  const { session, link } = await shareSession(owner, [{}]);
  const replies = [
    await server.api.get('/links'),
    await tryLink(session.id, {}, server.api),
    await server.api.post(`/links/${link.id}/revoke`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401]);
});
