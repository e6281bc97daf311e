import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json';
import { apiClient } from '../support/apiClient';
import { checkout } from '../support/build';
import { tryUpload } from '../support/records';
import { outcome } from '../support/withServer';

const tsx = createRequire(import.meta.url).resolve('tsx/cli');
// The script without its build of the browser app.
const scriptArguments = manifest.scripts.demo.split('tsx ')[1].split(' ');

test('the demo serves sample sessions behind the password that it prints, and fails uploads as told', async () => {
  const demo = spawn(
    process.execPath,
    [tsx, ...scriptArguments, '--fail-uploads', '2'],
    {
      cwd: checkout,
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        HOST: '127.0.0.1',
        DATABASE_URL: 'must not be read',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  onTestFinished(() => void demo.kill('SIGTERM'));
  let output = '';
  demo.stdout.on('data', (text) => (output += text));
  await expect.poll(() => output, { timeout: 110_000 }).toContain('A link:');
  const [app, email, password, link] = [
    'App',
    'Email',
    'Password',
    'A link',
  ].map((label) => new RegExp(`${label}: +(\\S+)`).exec(output)[1]);

  const { accessToken } = (
    await apiClient(app).post('/auth/login', { email, password })
  ).body;
  const api = apiClient(app, accessToken);
  const { sessions } = (await api.get('/sessions')).body;
  expect(sessions.map(({ photoCount }) => photoCount)).toEqual([6, 3, 2, 2, 2]);
  expect(outcome(await api.get(sessions[0].coverUrl))).toBe('200');
  const page = await api.get(link);
  expect(page.body).toContain(sessions[0].title);

  const upload = async () => outcome(await tryUpload(api, sessions[0].id));
  expect([await upload(), await upload(), await upload()]).toEqual([
    '507 disk_full',
    '507 disk_full',
    '201',
  ]);
  demo.kill('SIGTERM');
  expect(await once(demo, 'exit')).toEqual([0, null]);
});
