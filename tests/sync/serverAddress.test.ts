import { expect, test } from 'vitest';
import { serverAddressField } from '../../app/src/api/serverAddress';

test.each([
  [' Photos.Example.com/ ', 'https://photos.example.com'],
  ['192.168.1.20:4780', 'http://192.168.1.20:4780'],
  ['http://nas.local:4780/app/sign-in', 'http://nas.local:4780'],
  ['HTTPS://192.168.1.20', 'https://192.168.1.20'],
  ['[::1]:4780/', 'http://[::1]:4780'],
])('%j is read as %s', (typed, url) =>
  expect(serverAddressField.parse(typed)).toBe(url),
);

test.each([
  ['', /Enter your server/],
  ['photos example', /such as/],
  ['ftp://example.com', /such as/],
  ['http://localhost@example.com', /such as/],
  ['http://photos.example.com', /Use https/],
])('%j is refused with its cause', (typed, cause) =>
  expect(serverAddressField.safeParse(typed).error.issues[0].message).toMatch(
    cause,
  ),
);
