import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { inBacklogSlot } from '../../../backend/media/jpeg/decoderSlots';
import { phone } from '../../support/browser';
import { addressesIn, createLink, shareSession } from '../../support/links';
import { at, createSession } from '../../support/records';
import { seedPhotos } from '../../support/seeding';
import { startTestServer } from '../../support/testServer';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.stop());

const person = { 'user-agent': phone.userAgent };
const photoIdsIn = (html) =>
  addressesIn(html).tiles.map((tile) => tile.split('/').at(-1));

test('shows the title, the date at the site, the count and the photos in the order taken', async () => {
  const { link, photos } = await shareSession(
    owner,
    [{ takenAt: at(60), caption: 'Flue' }, { takenAt: at(0) }],
    { title: 'Roof', startedAt: '2024-05-15T02:00:00Z' },
  );
  const { status, body } = await server.api.get(link.url);
  expect(status).toBe(200);
  expect(body).toContain('>Roof</h1>');
  expect(body).toContain('>Tue, May 14, 2024 · 2 photos<');
  expect(body).toContain('Tue, May 14, 2024 · 9:01 AM');
  expect(body).toContain('>Flue<');
  expect(photoIdsIn(body)).toEqual([photos[1].id, photos[0].id]);
});

test('titles and captions stay text', async () => {
  const markup = '"><script>alert(1)</script></title></style>';
  const { link } = await shareSession(owner, [{ caption: markup }], {
    title: markup,
  });
  const { body } = await server.api.get(link.url);
  expect(body).not.toContain('<script>');
  expect(body).toContain('>&quot;&gt;&lt;script&gt;alert(1)');
});

test('past 500 photos a plain link leads on, and a deletion between pages skips none', async () => {
  const session = await createSession(owner);
  const ids = await seedPhotos(server.services, session, 1001);
  const link = await createLink(owner, session.id);
  const first = (await server.api.get(link.url)).body;
  await server.services.db.execute(
    sql`delete from photos where id = ${ids[0]}`,
  );
  const second = (await server.api.get(addressesIn(first).next)).body;
  const third = (await server.api.get(addressesIn(second).next)).body;
  expect(first).toContain('1,001 photos');
  expect(photoIdsIn(first)).toHaveLength(500);
  expect([first, second, third].flatMap(photoIdsIn)).toEqual(ids);
  expect(addressesIn(third).next).toBeUndefined();
});

test('a chat app gets the title, the count and a cover that it can fetch', async () => {
  const { link } = await shareSession(owner, [{}, {}], { title: 'Roof' });
  const bot = { 'user-agent': 'WhatsApp/2.24.6.77 A' };
  const { body } = await server.api.get(link.url, bot);
  expect(body).toContain('property="og:title" content="Roof"');
  expect(body).toMatch(/property="og:description" content="[^"]*2 photos"/);
  const cover = await fetch(addressesIn(body).cover, { headers: bot });
  expect(cover.headers.get('content-type')).toBe('image/jpeg');
});

test.each([
  '/',
  '.',
  ').',
  ',',
  '%3E',
  '%20',
  '%E2%80%8B',
  '%E2',
  '%0ASent%20from%20my%20phone',
  '&fbclid=IwAR0',
  '?utm_source=mail&after=x&after=y',
])('opens with %s added to its address', async (addition) => {
  const { link } = await shareSession(owner, [{}]);
  const page = await server.api.get(link.url + addition);
  expect(photoIdsIn(page.body)).toEqual(link.photoIds);
});

test('a database failure gives a page that says to try again, and logs no token', async () => {
  const { link } = await shareSession(owner, [{}]);
  const { db } = server.services;
  await db.execute(sql`alter table links rename to away`);
  const page = await server.api.get(link.url);
  await db.execute(sql`alter table away rename to links`);
  expect(page.status).toBe(503);
  expect(page.body).toContain('Try the same link again');
  expect(server.logged.join()).toContain('Could not serve a link');
  expect(server.logged.join()).not.toContain(link.token);
});

test('background previews keep to one decoder while a link opens, and no longer', async () => {
  const { link } = await shareSession(owner, [{}]);
  const decoders = () => inBacklogSlot.concurrency;
  await expect.poll(decoders).toBeGreaterThan(1);
  await server.api.get(`/s/${'x'.repeat(link.token.length)}`);
  expect(decoders()).toBeGreaterThan(1);
  await server.api.get(link.url);
  expect(decoders()).toBe(1);
  await expect.poll(decoders).toBeGreaterThan(1);
});

describe('views', () => {
  const viewsOf = async (link) =>
    (await owner.get('/links')).body.links.find(({ id }) => id === link.id)
      .viewCount;

  test('each visit by a person counts, also many at once', async () => {
    const { link } = await shareSession(owner, [{}]);
    const visits = Array.from({ length: 20 }, () =>
      server.api.get(link.url, person),
    );
    await Promise.all(visits);
    await expect.poll(() => viewsOf(link)).toBe(20);
  });

  test('bots, HEAD, prefetches, later pages, photos and downloads do not', async () => {
    const { link } = await shareSession(owner, [{}, {}]);
    const bots = [
      'WhatsApp/2.24.6.77 A',
      'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
      'TelegramBot (like TwitterBot)',
      'Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
    ];
    for (const bot of bots)
      await server.api.get(link.url, { 'user-agent': bot });
    await server.api.send('HEAD', link.url, undefined, person);
    await server.api.get(link.url, { ...person, 'sec-purpose': 'prefetch' });
    const later = await server.api.get(`${link.url}?after=1`, person);
    const { thumbnails, tiles, archive } = addressesIn(later.body);
    for (const path of [...thumbnails, ...tiles, archive, `${link.url}/pass`])
      await server.api.get(path, person);

    await server.api.get(link.url, person);
    await expect.poll(() => viewsOf(link)).toBe(1);
  });

  test('a count that fails does not break the page', async () => {
    const { link } = await shareSession(owner, [{}]);
    await server.services.db.execute(
      sql`update links set view_count = 2147483647 where id = ${link.id}`,
    );
    expect((await server.api.get(link.url, person)).status).toBe(200);
    await expect.poll(() => server.logged.join()).toContain('not counted');
    expect((await server.api.get(link.url, person)).status).toBe(200);
  });
});
