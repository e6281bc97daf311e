import { toIso } from '@work-photos/shared/durations';
import { beforeEach, expect, test } from 'vitest';
import { at, createSession } from '../../support/records';
import { outcome, withServer } from '../../support/withServer';

const world = withServer();
let path: string;
let sequence = 1_800_000_000_000;

beforeEach(async () => {
  const { id } = await createSession(world.owner, {
    notes: 'Start',
    deviceId: 'A',
    sequence: 0,
  });
  path = `/sessions/${id}`;
});

const typed = (
  deviceId: string,
  notes: string,
  second: number,
  base?: number,
) => ({
  notes,
  updatedAt: at(second),
  baseNotesUpdatedAt: base === undefined ? undefined : at(base),
  deviceId,
  sequence: (sequence += 1),
});
const send = async (...edits) => {
  const replies = [];
  for (const edit of edits) replies.push(await world.owner.patch(path, edit));
  return replies.at(-1).body;
};
const versions = async () =>
  (await world.owner.get(`${path}/note-versions`)).body.versions;
const keptTexts = async () => (await versions()).map(({ notes }) => notes);

test.each(['A first', 'B first'])(
  'two offline edits leave the later and keep the other: %s',
  async (order) => {
    const edits = [typed('A', 'From A', 10, 0), typed('B', 'From B', 20, 0)];
    const session = await send(
      ...(order === 'A first' ? edits : edits.reverse()),
    );
    expect(session).toMatchObject({
      notes: 'From B',
      notesUpdatedAt: at(20),
      noteVersionCount: 1,
    });
    expect(await versions()).toMatchObject([
      { notes: 'From A', updatedAt: at(10) },
    ]);
  },
);

test('an edit made in sight of the current text keeps nothing', async () => {
  await send(typed('B', 'One', 10, 0), typed('A', 'Two', 20, 10));
  expect(await keptTexts()).toEqual([]);
});

test('an edit with no base and no device is a conflict', async () => {
  await send({ notes: 'Blind', updatedAt: at(10) });
  expect(await keptTexts()).toEqual(['Start']);
});

test("a device's own edits never conflict, from its create on, even with lost replies", async () => {
  expect(
    await send(typed('A', 'One', 10), typed('A', 'Two', 20, 0)),
  ).toMatchObject({ notes: 'Two', noteVersionCount: 0 });
});

test('a request that arrives again, or after a newer one, changes nothing', async () => {
  const first = {
    ...typed('A', 'One', 0, 0),
    updatedAt: '2030-01-01T00:00:00Z',
  };
  const afterFirst = await send(first);
  expect(await send(first)).toEqual(afterFirst);
  world.nowMs += 1000;
  const newer = await send({
    ...typed('B', 'Two', 0),
    updatedAt: toIso(world.nowMs),
    baseNotesUpdatedAt: afterFirst.notesUpdatedAt,
  });
  expect(newer).toMatchObject({ notes: 'Two', noteVersionCount: 0 });
  expect(await send(first)).toEqual(newer);
});

test('a lower sequence that was never seen still counts', async () => {
  const [early, late] = [typed('A', 'Early', 10, 0), typed('A', '', 20)];
  const session = await send(
    { ...late, notes: undefined, title: 'Roof' },
    early,
  );
  expect(session).toMatchObject({ notes: 'Early', title: 'Roof' });
});

test('after a tie, naming the shared stamp loses neither text', async () => {
  await send(
    typed('A', 'a', 10, 0),
    typed('B', 'b', 10, 0),
    typed('A', 'a, more', 20, 10),
  );
  expect((await keptTexts()).sort()).toEqual(['a', 'b']);
});

test('the same lost text is kept once, and a loss shows in the feed', async () => {
  const won = await send(typed('A', 'Winner', 50, 0));
  const once = await send(typed('B', 'Loser', 10, 0));
  expect(once.revision).toBeGreaterThan(won.revision);
  expect(await send(typed('C', 'Loser', 20, 0))).toEqual(once);
  expect(await keptTexts()).toEqual(['Loser']);
});

test('dismissing removes one version, and is safe to repeat', async () => {
  const before = await send(
    typed('A', 'Winner', 50, 0),
    typed('B', 'Older', 10, 0),
    typed('C', 'Newer', 20, 0),
  );
  const [newer] = await versions();
  const dismiss = async () =>
    outcome(await world.owner.delete(`${path}/note-versions/${newer.id}`));
  expect([await dismiss(), await dismiss()]).toEqual(['204', '204']);
  expect(await keptTexts()).toEqual(['Older']);
  const { body: after } = await world.owner.get(path);
  expect(after.noteVersionCount).toBe(1);
  expect(after.revision).toBeGreaterThan(before.revision);
});

test('emoji, right-to-left text, line breaks and HTML come back unchanged', async () => {
  const text =
    "  👷🏽‍♀️ שלום مرحبا e\u0301\r\n\n\t<script>alert('x')</script> \\n %_ $1; --  ";
  expect((await send(typed('A', text, 10, 0))).notes).toBe(text);
  await send(typed('B', 'Unseen', 20, 0));
  expect(await keptTexts()).toEqual([text]);
});
