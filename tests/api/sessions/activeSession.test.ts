import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, createSession, uploadPhoto } from '../../support/records';
import { idsOf, range, withServer } from '../../support/withServer';

const world = withServer();
const start = (second: number, id = randomUUID()) =>
  createSession(world.owner, { id, startedAt: at(second) });
const setEnd = ({ id }, endedAt, second: number) =>
  world.owner.patch(`/sessions/${id}`, { endedAt, updatedAt: at(second) });
const list = async (api = world.owner) =>
  (await api.get('/sessions')).body.sessions;
const ends = async () => (await list()).map(({ endedAt }) => endedAt);

test('each start ends the session before it, in whatever order they arrive', async () => {
  for (const second of [30, 20, 40, 10]) await start(second);
  expect(await ends()).toEqual([null, at(40), at(30), at(20)]);
});

test('sessions started at one moment, and sent at once, leave the greatest id active', async () => {
  const ids = range(6).map(() => randomUUID());
  await Promise.all(ids.map((id) => start(0, id)));
  const active = (await list()).filter(({ status }) => status === 'active');
  expect(idsOf(active)).toEqual([ids.toSorted().at(-1)]);
});

test('reopening ends the active session', async () => {
  const first = await start(10);
  await start(20);
  expect((await setEnd(first, null, 30)).body).toMatchObject({
    status: 'active',
    activatedAt: at(30),
  });
  expect(await ends()).toEqual([at(30), null]);
});

test('a reopening that loses to a later end still ends the session before it', async () => {
  const first = await start(10);
  await start(20);
  await setEnd(first, at(50), 50);
  await setEnd(first, null, 30);
  expect(await ends()).toEqual([at(30), at(50)]);
});

test('a reopening that arrives after a later start is ended by it', async () => {
  const first = await start(10);
  await setEnd(first, at(15), 15);
  await start(40);
  expect((await setEnd(first, null, 30)).body).toMatchObject({
    activatedAt: at(30),
    endedAt: at(40),
  });
});

test('an auto-end stamped with the start wins, although the create was stamped later', async () => {
  const session = await createSession(world.owner, { updatedAt: at(60) });
  expect((await setEnd(session, at(0), 0)).body.status).toBe('ended');
});

test('a late upload reopens nothing, and another account ends nothing', async () => {
  const first = await start(10);
  await start(20);
  await uploadPhoto(world.owner, first.id);
  await createSession(await world.server.signUp(), { startedAt: at(99) });
  expect(await ends()).toEqual([null, at(20)]);
});

test('any order of starts, ends and reopenings leaves the same session active', async () => {
  const step = fc.record({
    session: fc.nat(2),
    reopen: fc.boolean(),
    arrival: fc.nat(99),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 3, maxLength: 9 }),
      async (steps) => {
        const api = await world.server.signUp();
        const ids = new Map<number, string>();
        let active = null;
        const history = steps.map(({ session, reopen, arrival }, second) => {
          const starts = !ids.has(session);
          if (starts) ids.set(session, randomUUID());
          const id = ids.get(session);
          if (starts || reopen) active = id;
          else if (active === id) active = null;
          return { id, starts, reopen, second, arrival };
        });
        const created = new Set();
        for (const { id, starts, reopen, second } of history.toSorted(
          (a, b) => a.arrival - b.arrival,
        )) {
          // A device always sends a session before its edits.
          if (!created.has(id))
            await createSession(api, {
              id,
              startedAt: at(history.findIndex((past) => past.id === id)),
            });
          created.add(id);
          if (!starts)
            await api.patch(`/sessions/${id}`, {
              endedAt: reopen ? null : at(second),
              updatedAt: at(second),
            });
        }
        const open = (await list(api)).filter(({ endedAt }) => !endedAt);
        expect(idsOf(open)).toEqual(active ? [active] : []);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});
