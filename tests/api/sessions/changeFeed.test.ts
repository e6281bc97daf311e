import {
  changesReply,
  photoChangesReply,
} from '@work-photos/shared/schemas/changes';
import { expect, test } from 'vitest';
import { at, createSession, uploadPhoto } from '../../support/records';
import { seedSessions } from '../../support/seeding';
import { idsOf, outcome, range, withServer } from '../../support/withServer';

const world = withServer();
const pull = async (cursor = '') =>
  changesReply.parse((await world.owner.get(`/changes?cursor=${cursor}`)).body);
const seed = (count: number) =>
  seedSessions(world.server.services, world.owner.userId, count);

test('gives only what changed after a cursor, deletions included', async () => {
  const [edited, deleted, untouched] = await seed(3);
  const first = await pull();
  expect(idsOf(first.sessions).sort()).toEqual(
    [edited, deleted, untouched].sort(),
  );
  expect(first.user.email).toBe(world.owner.email);

  await world.owner.patch(`/sessions/${edited}`, {
    notes: 'New',
    updatedAt: at(1),
  });
  await world.owner.patch(`/sessions/${untouched}`, {
    address: 'Stale',
    updatedAt: at(-1e6),
  });
  await world.owner.delete(`/sessions/${deleted}`);
  expect(await pull(first.cursor)).toMatchObject({
    sessions: [{ id: edited, notes: 'New' }],
    deletedSessionIds: [deleted],
    more: false,
  });
});

test('a session that another one ended is in the feed', async () => {
  const first = await createSession(world.owner);
  const { cursor } = await pull();
  await createSession(world.owner, { startedAt: at(5) });
  expect((await pull(cursor)).sessions).toContainEqual(
    expect.objectContaining({ id: first.id, status: 'ended' }),
  );
});

test('pages without splitting a revision, and then answers in under 1 kB', async () => {
  // Revisions of 170, 250, 250, 250, 250 and 30 rows: the 500th row lies inside the third.
  const ids = [...(await seed(170)), ...(await seed(1030))];
  const pages = [await pull()];
  while (pages.at(-1).more) pages.push(await pull(pages.at(-1).cursor));
  expect(pages.map(({ sessions }) => sessions.length)).toEqual([670, 500, 30]);
  expect(pages.flatMap(({ sessions }) => idsOf(sessions)).sort()).toEqual(
    ids.sort(),
  );

  const idle = await world.owner.get(`/changes?cursor=${pages.at(-1).cursor}`);
  expect(idle.body).toMatchObject({
    sessions: [],
    deletedSessionIds: [],
    more: false,
  });
  expect(idle.bytes.length).toBeLessThan(1000);
});

test("another epoch's cursor, or one from the future, reads from the beginning", async () => {
  const [kept, deleted] = await seed(2);
  await world.owner.delete(`/sessions/${deleted}`);
  const { epoch } = world.server.services;
  const { cursor, restarted } = await pull();
  expect([restarted, (await pull(cursor)).restarted]).toEqual([false, false]);
  for (const stale of [cursor.replace(epoch, 'older'), `9${cursor}`])
    expect(await pull(stale)).toMatchObject({
      sessions: [{ id: kept }],
      deletedSessionIds: [deleted],
      cursor,
      restarted: true,
    });
  expect(outcome(await world.owner.get('/changes?cursor=nonsense'))).toBe(
    '400 invalid_input',
  );
});

test('a reader misses nothing while writes commit concurrently', async () => {
  const mirror = new Map();
  let cursor = '';
  const catchUp = async () => {
    const page = await pull(cursor);
    for (const session of page.sessions) mirror.set(session.id, session);
    for (const id of page.deletedSessionIds) mirror.delete(id);
    cursor = page.cursor;
  };
  let writing = true;
  const writers = Promise.all(
    range(8).map(async (writer) => {
      for (const turn of range(9)) {
        const { id } = await createSession(world.owner, {
          startedAt: at(turn * 8 + writer),
        });
        await (turn % 3 === 0
          ? world.owner.delete(`/sessions/${id}`)
          : world.owner.patch(`/sessions/${id}`, {
              notes: `${turn}`,
              updatedAt: at(999),
            }));
      }
    }),
  ).finally(() => (writing = false));
  while (writing) await catchUp();
  await writers;
  await catchUp();

  const { sessions } = (await world.owner.get('/sessions?limit=200')).body;
  expect(sessions).toHaveLength(48);
  expect(mirror).toEqual(
    new Map(sessions.map((session) => [session.id, session])),
  );
});

test("a session's photo changes hold what was added, captioned and deleted since", async () => {
  const { id } = await createSession(world.owner);
  const since = async (revision: number) =>
    photoChangesReply.parse(
      (await world.owner.get(`/sessions/${id}/photo-changes?since=${revision}`))
        .body,
    );
  const [captioned, deleted, untouched] = [
    await uploadPhoto(world.owner, id),
    await uploadPhoto(world.owner, id),
    await uploadPhoto(world.owner, id),
  ];
  const first = await since(0);
  expect(idsOf(first.photos)).toEqual(idsOf([captioned, deleted, untouched]));
  expect(first.photosRevision).toBe(untouched.session.photosRevision);

  const { cursor } = await pull();
  await world.owner.patch(`/photos/${captioned.id}`, {
    caption: 'North',
    updatedAt: at(9999),
  });
  await world.owner.delete(`/photos/${deleted.id}`);
  const second = await since(first.photosRevision);
  expect(second).toMatchObject({
    photos: [{ id: captioned.id, caption: 'North' }],
    deletedPhotoIds: [deleted.id],
  });
  expect(await pull(cursor)).toMatchObject({
    sessions: [{ id, photosRevision: second.photosRevision, photoCount: 2 }],
    deletedSessionIds: [],
  });
  expect(await since(second.photosRevision)).toEqual({
    ...second,
    photos: [],
    deletedPhotoIds: [],
  });
});
