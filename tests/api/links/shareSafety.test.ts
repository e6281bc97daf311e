import { DAY, HOUR } from '@work-photos/shared/durations';
import { messages } from '@work-photos/shared/messages';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addressesIn, createLink, shareSession } from '../../support/links';
import { uploadPhoto } from '../../support/records';
import { startTestServer } from '../../support/testServer';

let now = Date.parse('2025-03-01T12:00:00Z');
let server, owner;
beforeAll(async () => {
  server = await startTestServer({ now: () => now });
});
afterAll(() => server.stop());
beforeEach(async () => void (owner = await server.signUp()));

const statusesOf = (paths) =>
  Promise.all(paths.map(async (path) => (await server.api.get(path)).status));

/** Every address that a visitor holds after opening a link, by its first photo. */
const open = async (link) => {
  const { thumbnails, tiles, archive } = addressesIn(
    (await server.api.get(link.url)).body,
  );
  const signed = ['thumbnail', 'preview', 'original'].map((size) =>
    thumbnails[0].replace(/thumbnail$/, size),
  );
  const lasting = [link.url, `${link.url}/pass`, archive, tiles[0]];
  return { signed, lasting, all: [...signed, ...lasting] };
};

const expectUnavailable = async (paths) => {
  const unknown = await server.api.get(`/s/${'a'.repeat(32)}`);
  expect(unknown.body).toContain(messages.linkUnavailable);
  expect(unknown.body).toContain('Ask the sender for a new link');
  for (const path of paths) {
    const { status, body } = await server.api.get(path);
    // The very page of an unknown link, so it reveals nothing of the session.
    expect([path, status, body === unknown.body]).toEqual([path, 410, true]);
  }
};

const endings = {
  revoking: ({ link }) => owner.post(`/links/${link.id}/revoke`),
  expiry: () => (now += 1),
  'deleting its only photo': ({ photos }) =>
    owner.delete(`/photos/${photos[0].id}`),
  'deleting the session': ({ session }) =>
    owner.delete(`/sessions/${session.id}`),
  'deleting the account': () => owner.delete('/account'),
  'an account that is only marked for deletion': () =>
    server.services.db.execute(
      sql`update users set deletion_requested_at = created_at where id = ${owner.userId}`,
    ),
};

test.each(Object.keys(endings))(
  '%s ends the page, the signed addresses and the ZIP at once',
  async (ending) => {
    const shared = await shareSession(owner, [{}]);
    now += 7 * DAY - 1;
    owner = await server.signIn(owner.email);
    const { all } = await open(shared.link);
    expect(await statusesOf(all)).toEqual([200, 200, 200, 200, 200, 200, 302]);
    await endings[ending](shared);
    await expectUnavailable(all);
    expect((await owner.get('/links')).body.links ?? []).toEqual([]);
  },
);

test('a browser that holds a photo must ask again, and is refused once the link is revoked', async () => {
  const { link } = await shareSession(owner, [{}]);
  const [thumbnail] = (await open(link)).signed;
  const held = {
    'if-none-match': (await server.api.get(thumbnail)).headers.get('etag'),
    'cache-control': 'max-age=0',
  };
  expect((await server.api.get(thumbnail, held)).status).toBe(304);
  await endings.revoking({ link });
  expect((await server.api.get(thumbnail, held)).status).toBe(410);
});

test('a deleted photo leaves the link, and a later one never joins it', async () => {
  const { link, session, photos } = await shareSession(owner, [{}, {}]);
  const { signed, lasting } = await open(link);
  await owner.delete(`/photos/${photos[0].id}`);
  const later = await uploadPhoto(owner, session.id);
  await expectUnavailable([
    ...signed,
    lasting.at(-1),
    signed[0].replace(photos[0].id, later.id),
    `${link.url}/photos/${later.id}`,
  ]);
  expect(addressesIn((await server.api.get(link.url)).body).tiles).toEqual([
    `/s/${link.token}/photos/${photos[1].id}`,
  ]);
});

test('signed addresses last an hour, and the link’s own outlast them', async () => {
  const { link } = await shareSession(owner, [{}]);
  const { signed, lasting } = await open(link);
  now += HOUR - 1;
  expect(await statusesOf(signed)).toEqual([200, 200, 200]);
  now += 1;
  await expectUnavailable(signed);
  expect(await statusesOf(lasting)).toEqual([200, 200, 200, 302]);
  expect((await fetch(new URL(lasting.at(-1), server.url))).status).toBe(200);
});

test('a signed address cannot be edited into another photo, another link or a longer life', async () => {
  const { session, photos, link: whole } = await shareSession(owner);
  const link = await createLink(owner, session.id, {
    scope: 'photos',
    photoIds: [photos[0].id],
  });
  const [address] = (await open(link)).signed;
  const [, expiry, signature] = address.split('/')[2].split('.');
  const edits = [
    address.replace(photos[0].id, photos[1].id),
    address.replace(link.id, whole.id),
    address.replace(expiry, String(Number(expiry) + DAY)),
    address.replace(signature, [...signature].reverse().join('')),
    address.replace(`.${signature}`, ''),
    address.replace(photos[0].id, '%E2'),
    address.replace('thumbnail', '..%2Foriginal'),
    link.url.slice(0, -1),
    `${link.url}x`,
  ];
  // Asked together, so that they share a query with addresses that are allowed.
  const allowed = (await open(whole)).signed[0].replace(
    photos[0].id,
    photos[1].id,
  );
  expect(await statusesOf([address, allowed, ...edits])).toEqual([
    200,
    200,
    ...edits.map(() => 410),
  ]);
  expect(address).not.toContain(link.token);
});

test('nothing that a link serves may be cached for others, indexed or named as a referrer', async () => {
  const { link } = await shareSession(owner, [{}]);
  for (const path of [...(await open(link)).all, '/s/unknown']) {
    const { headers } = await server.api.get(path);
    expect(headers.get('cache-control')).toMatch(/^private, no-(cache|store)$/);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('x-robots-tag')).toContain('noindex');
  }
});

test('the policy allows no inline script and no other host, and does not force HTTPS', async () => {
  const { link } = await shareSession(owner, [{}]);
  const { headers } = await server.api.get(link.url);
  const policy = headers.get('content-security-policy');
  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).not.toMatch(/http|\*|upgrade-insecure/);
  expect(headers.has('strict-transport-security')).toBe(false);
});

test.each([
  { title: 'Roof', address: '9 Private Road' },
  { title: '40.01500, -105.27000', address: '' },
])('the page and file names of %j leak nothing private', async (place) => {
  const { link, session } = await shareSession(owner, [{}], {
    ...place,
    notes: 'Gate code 4471',
  });
  const { signed, lasting } = await open(link);
  const replies = await Promise.all(
    [link.url, lasting[2], signed[2]].map((path) => server.api.get(path)),
  );
  const shown = replies
    .map(({ headers, body }) => headers.get('content-disposition') + body)
    .join();
  const secrets = [owner.email, owner.userId, session.id, 'Gate code'];
  for (const secret of [...secrets, 'Private Road', '40.015', '40 015'])
    expect(shown).not.toContain(secret);
});

test('tokens and signatures stay out of the log, even when serving fails', async () => {
  const { link } = await shareSession(owner, [{}]);
  const { all, signed } = await open(link);
  const { db } = server.services;
  await db.execute(sql`alter table link_photos rename to away`);
  const statuses = await statusesOf(all);
  await db.execute(sql`alter table away rename to link_photos`);
  expect(new Set(statuses)).toEqual(new Set([503]));
  const log = server.logged.join();
  expect(log).toContain('Could not serve a link');
  expect(log).not.toContain(link.token);
  expect(log).not.toContain(signed[0].split('/')[2].split('.')[2]);
});
