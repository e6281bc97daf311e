import { byteSize, countOf } from '@work-photos/shared/format/quantities';
import {
  siteDate,
  siteDay,
  siteWallClock,
} from '@work-photos/shared/format/siteTime';
import { expect, test } from 'vitest';

test("times are the site's, not UTC's", () => {
  const moment = '2027-01-07T01:30:05.000Z';
  expect(siteDay(moment, 'America/Los_Angeles')).toBe('2027-01-06');
  expect(siteDate(moment, 'America/Los_Angeles')).toBe('Wed, Jan 6, 2027');
  expect(siteWallClock(moment, 'Atlantic/Azores')).toBe('2027-01-07T00:30:05');
});

test('counts and sizes read naturally', () => {
  expect([countOf(1, 'photo'), countOf(2000, 'photo')]).toEqual([
    '1 photo',
    '2,000 photos',
  ]);
  expect([840_000, 999_999, 2_440_000, 61e6, 1.3e9].map(byteSize)).toEqual([
    '840 kB',
    '1.0 MB',
    '2.4 MB',
    '61 MB',
    '1.3 GB',
  ]);
});

test('a zone that this device does not know falls back to its own', () => {
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(siteDay('2027-01-07T01:30:05Z', 'Mars/Olympus')).toBe(
    siteDay('2027-01-07T01:30:05Z', ownZone),
  );
});
