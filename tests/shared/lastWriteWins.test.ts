import { toIso } from '@work-photos/shared/durations';
import {
  settleEdit,
  stampAfter,
} from '@work-photos/shared/rules/lastWriteWins';
import { settleNotes } from '@work-photos/shared/rules/noteConflict';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NOW = 1000;
const version = (value, ms, deviceId = null) => ({
  value,
  updatedAt: toIso(ms),
  deviceId,
  tied: false,
});

test('the same version stands in whatever order edits arrive, ties included', () => {
  const edits = fc.array(fc.tuple(fc.string({ maxLength: 2 }), fc.nat(3)), {
    minLength: 1,
  });
  const standing = (list) =>
    list
      .map(([value, ms]) => version(value, ms))
      .reduce((current, edit) => settleEdit(edit, current, NOW).winner);
  fc.assert(
    fc.property(edits, (list) => {
      expect(standing(list.toReversed())).toEqual(standing(list));
    }),
    { seed: 1 },
  );
});

test('a future stamp counts as now', () => {
  expect(
    settleEdit(version('new', 9e12), version('old', 5), NOW).winner,
  ).toEqual(version('new', NOW));
});

test('an edit is stamped later than the version that it changes', () => {
  expect(stampAfter(5, toIso(70))).toBe(toIso(71));
  expect(stampAfter(90, toIso(70))).toBe(toIso(90));
});

test.each([
  ['replaces text that it saw', version('b', 20, 'B'), 10, 'b', null],
  ['replaces text that it never saw', version('b', 20, 'B'), 5, 'b', 'a'],
  ['loses to later text', version('b', 7, 'B'), 5, 'a', 'b'],
  ["replaces its own device's text", version('b', 20, 'A'), 5, 'b', null],
  ['has the same text', version('a', 20, 'B'), 5, 'a', null],
])('notes: an edit that %s', (_name, edit, base, stands, kept) => {
  const { notes, lost } = settleNotes(
    { ...edit, base: toIso(base) },
    version('a', 10, 'A'),
    NOW,
  );
  expect([notes.value, lost?.value ?? null]).toEqual([stands, kept]);
});

test('text that won a tie is not taken as seen by an edit of the text that it beat', () => {
  const tie = settleNotes(
    { ...version('b', 10, 'B'), base: null },
    version('a', 10, 'A'),
    NOW,
  );
  const { lost } = settleNotes(
    { ...version('a, more', 20, 'A'), base: toIso(10) },
    tie.notes,
    NOW,
  );
  expect(lost.value).toBe('b');
});
