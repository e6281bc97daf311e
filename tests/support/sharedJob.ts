import { expect } from 'vitest';
import { apiClient, type ApiClient } from './apiClient';
import { tinyJpeg } from './jpegs';
import { createLink } from './links';
import { createSession, uploadPhoto } from './records';

const awkwardNotes = 'Zoë said "50% \\ more" 🔧\r\n\tline\u2028two\'; --';

/** A link that never expires, with its path. */
export const lastingLink = async (api: ApiClient, sessionId: string) => {
  const { id, url } = await createLink(api, sessionId, { expiresInDays: null });
  return { id, path: new URL(url).pathname };
};

/** A session with notes, a photo and a link. */
export const makeSharedJob = async (api: ApiClient) => {
  const session = await createSession(api, { notes: awkwardNotes });
  const picture = await tinyJpeg(7);
  const photo = await uploadPhoto(api, session.id, { photo: picture });
  return { session, photo, picture, link: await lastingLink(api, session.id) };
};

/** Checks the job on the server at `url`, as its owner and as a client. */
export const expectSharedJob = async (
  url: string,
  accessToken: string,
  job: Awaited<ReturnType<typeof makeSharedJob>>,
) => {
  const owner = apiClient(url, accessToken);
  const sessionPath = `/sessions/${job.session.id}`;
  const { title, startedAt, lat } = job.session;
  expect((await owner.get(sessionPath)).body).toMatchObject({
    title,
    startedAt,
    lat,
    notes: awkwardNotes,
  });
  const { photos } = (await owner.get(`${sessionPath}/photos`)).body;
  const photo = photos.find(({ id }) => id === job.photo.id);
  const { pathname, search } = new URL(photo.urls.original, url);
  expect((await owner.get(pathname + search)).bytes).toEqual(job.picture);
  const page = await apiClient(url).get(job.link.path);
  expect(page.status).toBe(200);
  expect(page.body).toContain(job.photo.id);
};
