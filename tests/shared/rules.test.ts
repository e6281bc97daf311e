import { HOUR, toIso } from '@work-photos/shared/durations';
import { autoEndTime } from '@work-photos/shared/rules/autoEnd';
import { retryDelay } from '@work-photos/shared/rules/backoff';
import { isLocalAddress } from '@work-photos/shared/rules/localAddress';
import { metresBetween } from '@work-photos/shared/rules/location';
import { searchableText, searchWords } from '@work-photos/shared/rules/search';
import { derivedTitle } from '@work-photos/shared/rules/title';
import { describe, expect, test } from 'vitest';

test('retries wait 5 s × 2^attempts, and at most 10 minutes', () => {
  const seconds = [1, 2, 3, 4, 5, 6, 7, 2000].map(
    (attempts) => retryDelay(attempts) / 1000,
  );
  expect(seconds).toEqual([10, 20, 40, 80, 160, 320, 600, 600]);
});

test('a session ends 12 hours after its last photo, or its activation if that is later', () => {
  const at = (hours) => toIso(hours * HOUR);
  expect(
    autoEndTime({ activatedAt: at(0), lastPhotoAt: at(2) }, 14 * HOUR - 1),
  ).toBeNull();
  expect(
    autoEndTime({ activatedAt: at(0), lastPhotoAt: at(2) }, 14 * HOUR),
  ).toBe(at(2));
  expect(
    autoEndTime({ activatedAt: at(5), lastPhotoAt: at(2) }, 17 * HOUR),
  ).toBe(at(5));
  expect(
    autoEndTime({ activatedAt: at(0), lastPhotoAt: null }, 12 * HOUR),
  ).toBe(at(0));
});

test('a title follows the address, cut between characters, or else the coordinates', () => {
  expect(derivedTitle({ address: '12 Elm St', lat: 1, lng: 2 })).toBe(
    '12 Elm St',
  );
  expect(
    derivedTitle({ address: `${'a'.repeat(119)}🏠`, lat: null, lng: null }),
  ).toBe('a'.repeat(119));
  expect(derivedTitle({ address: '', lat: 48.8583701, lng: -2.5 })).toBe(
    '48.85837, -2.50000',
  );
});

describe('search', () => {
  const text = searchableText({
    title: 'Große Straße 5',
    address: 'São Paulo, Łódź',
    notes: 'O’Brien: 50% done 🔧',
  });
  const finds = (query) =>
    searchWords(query).every((word) => text.includes(word));

  test.each([
    'STRASSE',
    '  paulo   sao ',
    'lodz',
    "o'brien",
    '50%',
    '🔧',
    'sa\u0303o',
    '',
  ])('finds %j', (query) => expect(finds(query)).toBe(true));
  test.each(['5_%', 'paulo rio', '%%'])('does not find %j', (query) =>
    expect(finds(query)).toBe(false),
  );
});

test('distance is in metres, also across the date line', () => {
  expect(
    metresBetween({ lat: 50, lng: 8 }, { lat: 50.001, lng: 8 }),
  ).toBeCloseTo(111.2, 1);
  expect(
    metresBetween({ lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 }),
  ).toBeCloseTo(22.2, 1);
});

test.each([
  ['http://localhost:4780/s/a', true],
  ['http://192.168.1.20:4780', true],
  ['http://172.31.0.1', true],
  ['http://NAS.local', true],
  ['http://[::1]:4780', true],
  ['http://172.32.0.1', false],
  ['http://10.example.com', false],
  ['http://localhost@example.com', false],
  ['http://134744072', false],
  ['https://photos.example.com', false],
])('%s is local: %s', (url, local) => expect(isLocalAddress(url)).toBe(local));
