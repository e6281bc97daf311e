import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from '../../backend/config/settings';

const defaults = {
  port: 4780,
  dataDir: resolve('data'),
  trustProxy: false,
  allowSignup: true,
};

test('every setting is optional, and a blank one is unset', () => {
  expect(readSettings({})).toEqual(defaults);
  expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toEqual(defaults);
});

test('.env.example changes nothing as it is, and is valid with every line on', () => {
  const example = readFileSync('.env.example', 'utf8');
  expect(readSettings({ ...parseEnv(example) })).toEqual(defaults);
  const allOn = readSettings({
    ...parseEnv(example.replace(/^#(?=[A-Z_]+=)/gm, '')),
  });
  expect(Object.values(allOn)).not.toContain(undefined);
});

test.each([
  [
    { PUBLIC_URL: ' HTTPS://Photos.Example.com/ ' },
    { publicUrl: 'https://photos.example.com' },
  ],
  [{ ALLOW_SIGNUP: 'False' }, { allowSignup: false }],
  [{ TRUST_PROXY: '1' }, { trustProxy: 1 }],
  [{ TRUST_PROXY: 'true' }, { trustProxy: true }],
  [
    { TRUST_PROXY: 'loopback, 10.0.0.0/8' },
    { trustProxy: 'loopback, 10.0.0.0/8' },
  ],
])('%j is understood', (environment, settings) => {
  expect(readSettings(environment)).toMatchObject(settings);
});

test.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://localhost/photos' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'photos.example.com' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.com/photos' }, 'PUBLIC_URL'],
  [{ TRUST_PROXY: 'caddy' }, 'TRUST_PROXY'],
  [{ ALLOW_SIGNUP: 'maybe' }, 'ALLOW_SIGNUP'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://localhost', MAIL_FROM: 'a@example.com' }, 'PUBLIC_URL'],
  [
    { SMTP_URL: 'smtp://localhost', PUBLIC_URL: 'http://localhost' },
    'MAIL_FROM',
  ],
])('%j is refused, naming %s', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(`The setting ${name} `);
});
