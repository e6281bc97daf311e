import { randomUUID } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR, MINUTE } from '@work-photos/shared/durations';
import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { cleanUp } from '../../backend/boot/cleanUp';
import { users } from '../../backend/db/models/users';
import { queryRows } from '../../backend/db/queryRows';
import { claimFiles, holdFiles } from '../../backend/photos/removalJournal';
import { mediaFiles } from '../support/mediaFiles';
import {
  at,
  createSession,
  sessionBody,
  tryUpload,
  uploadPhoto,
} from '../support/records';
import { seedSessions } from '../support/seeding';
import { outcome, withServer } from '../support/withServer';

const world = withServer();
const files = () => mediaFiles(world.server.dataDir);
const filesOf = async (key: string) =>
  (await files()).filter((path) => path.includes(key));
const clean = () => cleanUp(world.server.services);
afterEach(() => vi.restoreAllMocks());

/** The tables that hold a text anywhere in any row. */
const tablesHolding = async (text: string) => {
  const { db } = world.server.services;
  const holding = [];
  for (const { name } of await queryRows(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await queryRows(
      db,
      sql`select 1 from ${sql.identifier(name)} as t where strpos(t::text, ${text}) > 0`,
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
};

/** A session with a photo, a lost note and a link, all marked with one word. */
const fullSession = async () => {
  const { owner, server } = world;
  const mark = randomUUID();
  const session = await createSession(owner, {
    address: mark,
    notes: mark,
    deviceId: mark,
    sequence: 1,
  });
  await owner.patch(`/sessions/${session.id}`, {
    notes: 'Unseen',
    updatedAt: at(1),
  });
  const photo = await uploadPhoto(owner, session.id, { caption: mark });
  await owner.get(photo.urls.preview);
  const { body: link } = await owner.post('/links', {
    scope: 'session',
    sessionId: session.id,
    expiresInDays: null,
  });
  const [{ key }] = await queryRows(
    server.services.db,
    sql`select storage_key as key from photos where id = ${photo.id}`,
  );
  expect(await tablesHolding(mark)).toEqual([
    'edit_receipts',
    'note_versions',
    'photos',
    'sessions',
  ]);
  expect(await filesOf(key)).toHaveLength(3);
  return { mark, session, photo, link, key };
};

test('a deleted photo leaves its id and nothing else', async () => {
  const { session, photo, key } = await fullSession();
  const path = `/photos/${photo.id}`;
  expect([
    outcome(await world.owner.delete(path)),
    outcome(await world.owner.delete(path)),
  ]).toEqual(['204', '204']);
  expect([
    await filesOf(key),
    await tablesHolding(key),
    await tablesHolding(photo.id),
  ]).toEqual([[], [], ['deleted_ids']]);
  expect((await world.owner.get(`/sessions/${session.id}`)).body).toMatchObject(
    { photoCount: 0, coverPhotoId: null, coverUrl: null, lastPhotoAt: null },
  );
  expect(
    outcome(await world.owner.patch(path, { caption: '', updatedAt: at(1) })),
  ).toBe('410 photo_deleted');
  expect(
    outcome(await tryUpload(world.owner, session.id, { id: photo.id })),
  ).toBe('410 photo_deleted');
});

test('a deleted session leaves only ids, and no stale device brings it back', async () => {
  const { owner } = world;
  const { mark, session, photo, link, key } = await fullSession();
  const path = `/sessions/${session.id}`;
  expect([
    outcome(await owner.delete(path)),
    outcome(await owner.delete(path)),
  ]).toEqual(['204', '204']);
  expect([
    await filesOf(key),
    await tablesHolding(mark),
    await tablesHolding(link.id),
    await tablesHolding(session.id),
  ]).toEqual([[], [], [], ['deleted_ids']]);
  expect((await owner.get(link.url)).status).toBe(410);

  const replies = await Promise.all([
    ...['', '/photos', '/photo-changes', '/note-versions'].map((rest) =>
      owner.get(path + rest),
    ),
    owner.post('/sessions', sessionBody({ id: session.id })),
    owner.patch(path, { notes: 'Offline', updatedAt: at(9) }),
    owner.delete(`${path}/note-versions/${randomUUID()}`),
    tryUpload(owner, session.id),
    tryUpload(owner, session.id, { sha256: '0'.repeat(64) }),
  ]);
  expect(new Set(replies.map(outcome))).toEqual(
    new Set(['410 session_deleted']),
  );
  const other = await createSession(owner);
  expect(outcome(await tryUpload(owner, other.id, { id: photo.id }))).toBe(
    '410 photo_deleted',
  );
});

test("a delete that overtakes a session's create holds, for that owner alone", async () => {
  const body = sessionBody();
  expect(outcome(await world.owner.delete(`/sessions/${body.id}`))).toBe(
    '404 session_not_found',
  );
  expect(outcome(await world.owner.post('/sessions', body))).toBe(
    '410 session_deleted',
  );
  expect(
    outcome(await (await world.server.signUp()).post('/sessions', body)),
  ).toBe('201');
});

test('a deleted account leaves nothing, and harms no other', async () => {
  const neighbour = await fullSession();
  world.owner = await world.server.signUp();
  const { mark, key, photo } = await fullSession();
  await seedSessions(world.server.services, world.owner.userId, 50);
  await world.owner.delete(`/sessions/${randomUUID()}`);
  expect(outcome(await world.owner.delete('/account'))).toBe('202');
  expect(outcome(await world.server.api.get(photo.urls.original))).toBe(
    '401 not_signed_in',
  );
  await expect.poll(() => tablesHolding(world.owner.userId)).toEqual([]);
  expect([
    await filesOf(key),
    await tablesHolding(mark),
    await tablesHolding(key),
  ]).toEqual([[], [], []]);
  expect(await filesOf(neighbour.key)).toHaveLength(3);
});

describe('the clean-up', () => {
  const plant = async (path: string, ageMs: number) => {
    const file = join(world.server.dataDir, path);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, 'bytes');
    const time = new Date(Date.now() - ageMs);
    await utimes(file, time, time);
    const longAgo = new Date(Date.now() - 9 * HOUR);
    await utimes(dirname(file), longAgo, longAgo);
  };

  test('removes the files of a deletion that was cut short', async () => {
    const { session, key } = await fullSession();
    const { media, log } = world.server.services;
    vi.spyOn(media, 'remove').mockRejectedValueOnce(new Error('cut short'));
    const logged = vi.spyOn(log, 'error').mockReturnValue();
    expect(outcome(await world.owner.delete(`/sessions/${session.id}`))).toBe(
      '204',
    );
    expect([(await filesOf(key)).length, logged.mock.calls.length]).toEqual([
      3, 1,
    ]);
    await clean();
    expect([await filesOf(key), await tablesHolding(key)]).toEqual([[], []]);
  });

  test('resumes the purge of an account', async () => {
    const { key } = await fullSession();
    const { userId } = world.owner;
    await world.server.services.db
      .update(users)
      .set({ deletionRequestedAt: new Date() })
      .where(eq(users.id, userId));
    expect(outcome(await world.owner.post('/sessions', sessionBody()))).toBe(
      '401 not_signed_in',
    );
    await clean();
    expect([await filesOf(key), await tablesHolding(userId)]).toEqual([[], []]);
  });

  test('removes files whose upload never wrote its row, but only after an hour', async () => {
    const { services } = world.server;
    const staged = await services.media.stage();
    await staged.write('original', Buffer.from('bytes'));
    await holdFiles(services, staged.storageKey);
    await staged.store();
    world.nowMs += HOUR - 1;
    await clean();
    expect(await filesOf(staged.storageKey)).toHaveLength(1);
    world.nowMs += 1;
    await clean();
    expect(await filesOf(staged.storageKey)).toEqual([]);
    await expect(claimFiles(services.db, staged.storageKey)).rejects.toThrow(
      'stalled',
    );
  });

  test('removes staging files that have been idle for an hour, and no others', async () => {
    await plant('staging/idle/original.jpg', 61 * MINUTE);
    await plant('staging/slow/original.jpg', 50 * MINUTE);
    await clean();
    expect(await filesOf('staging')).toEqual([
      join('staging', 'slow', 'original.jpg'),
    ]);
  });

  test('never removes a file merely because no row names it', async () => {
    const key = randomUUID();
    await plant(`photos/${key.slice(0, 2)}/${key}/original.jpg`, 9000 * HOUR);
    world.nowMs += 9000 * HOUR;
    await clean();
    expect(await filesOf(key)).toHaveLength(1);
  });
});
