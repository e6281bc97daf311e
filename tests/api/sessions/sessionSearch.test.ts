import { searchableText, searchWords } from '@work-photos/shared/rules/search';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, createSession } from '../../support/records';
import { seedSessions } from '../../support/seeding';
import { idsOf, outcome, withServer } from '../../support/withServer';

const world = withServer();
const list = async (query) =>
  (await world.owner.get(`/sessions?${new URLSearchParams(query)}`)).body;
const titles = async (query) =>
  (await list(query)).sessions.map(({ title }) => title);
const seed = (count: number, fieldsOf?) =>
  seedSessions(world.server.services, world.owner.userId, count, fieldsOf);

const readAllPages = async (query, betweenPages = async () => {}) => {
  const ids = [];
  let cursor = '';
  do {
    const page = await list({ ...query, cursor });
    ids.push(...idsOf(page.sessions));
    cursor = page.nextCursor;
    await betweenPages();
  } while (cursor);
  return ids;
};

describe('search', () => {
  const samples = [
    { title: 'Café roof', address: 'Müllerstraße 5, Köln', notes: '' },
    {
      title: 'Damp',
      address: '9 O’Brien Road',
      notes: '100% wet\nfuse_box C:\\old',
    },
    { title: 'Крыша 🏠', address: '100 Elm Street', notes: 'fuse-box' },
  ];

  test('ignores case, accents and word order, and takes % and _ as text', async () => {
    await seed(samples.length, (index) => samples[index]);
    const answers = {
      '  CAFE ': ['Café roof'],
      'cafe\u0301': ['Café roof'],
      'koln roof mullerstrasse': ['Café roof'],
      "o'brien": ['Damp'],
      '100%': ['Damp'],
      '%': ['Damp'],
      fuse_box: ['Damp'],
      '\\': ['Damp'],
      'elm str': ['Крыша 🏠'],
      'КРЫША 🏠': ['Крыша 🏠'],
      fuse: ['Damp', 'Крыша 🏠'],
      'roof damp': [],
      "'; drop table sessions; --": [],
    };
    for (const [q, expected] of Object.entries(answers))
      expect(await titles({ q }), q).toEqual(expected);
  });

  test('follows edits', async () => {
    const { id } = await createSession(world.owner, { notes: 'gutter' });
    await world.owner.patch(`/sessions/${id}`, {
      notes: 'chimney',
      address: 'Oak Way',
      updatedAt: at(1),
    });
    expect(await titles({ q: 'chimney oak' })).toEqual(['Oak Way']);
    expect([
      await titles({ q: 'gutter' }),
      await titles({ q: 'mill' }),
    ]).toEqual([[], []]);
  });

  test("gives the answers of the app's offline search", async () => {
    const text = (maxLength: number) =>
      fc.string({
        unit: fc.constantFrom(...'aAáeÉßsİıΣς%_\\ \n🏠ﬁ한'),
        maxLength,
      });
    const sessions = fc.sample(
      fc.record({ title: fc.constant('x'), address: text(6), notes: text(12) }),
      { seed: 6, numRuns: 40 },
    );
    const ids = await seed(sessions.length, (index) => sessions[index]);
    for (const q of fc.sample(text(4), { seed: 7, numRuns: 80 })) {
      const offline = ids.filter((_, index) =>
        searchWords(q).every((word) =>
          searchableText(sessions[index]).includes(word),
        ),
      );
      expect(idsOf((await list({ q })).sessions), q).toEqual(offline);
    }
  });
});

test("the date range is inclusive, in each site's own time", async () => {
  const startedAt = '2024-05-15T03:00:00Z';
  await createSession(world.owner, { title: 'Denver', startedAt });
  await createSession(world.owner, {
    title: 'Tokyo',
    startedAt,
    timeZone: 'Asia/Tokyo',
  });
  expect(await titles({ from: '2024-05-14', to: '2024-05-14' })).toEqual([
    'Denver',
  ]);
  expect(await titles({ from: '2024-05-15', to: '' })).toEqual(['Tokyo']);
  expect(await titles({ to: '2024-05-13' })).toEqual([]);
  expect(await titles({ from: '2024-05-15', to: '2024-05-14' })).toEqual([]);
});

describe('paging', () => {
  test('gives 50 by default, newest first, and no cursor on the last page', async () => {
    const ids = await seed(100);
    const first = await list({});
    expect(idsOf(first.sessions)).toEqual(ids.slice(0, 50));
    expect(await list({ cursor: first.nextCursor })).toMatchObject({
      nextCursor: null,
      sessions: { length: 50 },
    });
  });

  test('skips and repeats nothing among equal starts, while new sessions arrive', async () => {
    const ids = await seed(25, () => ({ startedAt: at(-5) }));
    const read = await readAllPages({ limit: 4 }, () =>
      createSession(world.owner),
    );
    expect(read).toEqual(ids.toSorted().reverse());
  });

  test('works within a search', async () => {
    const ids = await seed(30, (index) => ({ notes: index % 3 ? '' : 'leak' }));
    expect(await readAllPages({ q: 'leak', limit: 3 })).toEqual(
      ids.filter((_, index) => index % 3 === 0),
    );
  });

  test.each([
    'limit=0',
    'limit=201',
    'cursor=nonsense',
    'from=2024-02-30',
    'q=a&q=b',
    'q=%00',
  ])('refuses %s', async (query) => {
    expect(outcome(await world.owner.get(`/sessions?${query}`))).toBe(
      '400 invalid_input',
    );
  });
});
