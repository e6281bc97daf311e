import type { ApiClient } from './apiClient';
import { created, createSession, uploadPhoto, type Upload } from './records';
import { startSeededServer } from './seededServer';
import { seedPhotos } from './seeding';

/** By default a 7-day link to the whole session. */
export const createLink = async (
  api: ApiClient,
  sessionId: string,
  fields: Record<string, unknown> = {},
) => {
  const wanted = { scope: 'session', sessionId, expiresInDays: 7, ...fields };
  return created(await api.post('/links', wanted));
};

/** A new session with these photos, and a link to it. */
export const shareSession = async (
  api: ApiClient,
  uploads: Upload[] = [{}, {}, {}],
  sessionFields?: Record<string, unknown>,
) => {
  const session = await createSession(api, sessionFields);
  const photos = [];
  for (const upload of uploads)
    photos.push(await uploadPhoto(api, session.id, upload));
  return { session, photos, link: await createLink(api, session.id) };
};

const attributes = (html: string, pattern: RegExp) =>
  Array.from(html.matchAll(pattern), ([, value]) => value);

/** The addresses that a share page hands out. */
export const addressesIn = (html: string) => ({
  thumbnails: attributes(html, /<img src="([^"]+)"/g),
  tiles: attributes(html, /<a [^>]*?href="([^"]+\/photos\/[^"]+)"/g),
  archive: attributes(html, /href="([^"]+\/download)"/g)[0],
  next: attributes(html, /rel="next" href="([^"]+)"/g)[0],
  cover: attributes(html, /og:image" content="([^"]+)"/g)[0],
});

/** The built server, with a link to a session of each size. Their photos repeat `pictures`. */
export const startServerWithLinks = async (
  counts: number[],
  pictures?: Buffer[],
) => {
  let sessions;
  const server = await startSeededServer(async (account) => {
    sessions = await Promise.all(counts.map(() => createSession(account)));
    return async (services) => {
      for (const [index, session] of sessions.entries())
        await seedPhotos(services, session, counts[index], pictures);
    };
  });
  const links = await Promise.all(
    sessions.map(({ id }) => createLink(server.owner, id)),
  );
  return { ...server, links };
};
