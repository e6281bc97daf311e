import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { checkout } from '../support/build';
import { newStorage, serveOn } from '../support/cleanedUp';
import { runCommand } from '../support/serverProcess';

const command = [
  'npm',
  '--prefix',
  checkout,
  '--silent',
  '--no-update-notifier',
  'start',
  '--',
];
// A first run builds the browser app.
const timeout = 600_000;

test('npm start passes its arguments to the command', { timeout }, async () => {
  const { env } = await newStorage();
  const { output } = await runCommand(['--version'], { env, command });
  expect(output.trim().split('\n').at(-1)).toBe(version);
});

test('SIGTERM to npm start stops the server cleanly', { timeout }, async () => {
  const server = await serveOn((await newStorage()).env, command);
  await server.kill('SIGTERM');
  expect(server.output()).toContain('Stopping');
  await expect(server.api.get('/health')).rejects.toThrow();
});
