import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { newFolder, newStorage, serveOn } from '../support/cleanedUp';
import { freePort } from '../support/freePort';
import { realisticJpeg } from '../support/jpegs';
import { startUpload, untilStaged } from '../support/partialUpload';
import { createSession } from '../support/records';

/** The recipe as shipped, on localhost with Caddy's own authority in place of a public one. */
const startCaddy = async (serverPort: number) => {
  const home = await newFolder();
  const url = `https://localhost:${await freePort()}`;
  const localOnly = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'auto_https disable_redirects',
  ];
  const recipe = (await readFile('deploy/Caddyfile', 'utf8'))
    .replace(/^\{$/m, `{\n${localOnly.join('\n')}`)
    .replace(/^photos\.example\.com \{$/m, `${url} {\nbind 127.0.0.1`)
    .replace(':4780', `:${serverPort}`);
  await writeFile(join(home, 'Caddyfile'), recipe);
  const caddy = spawn('caddy', ['run'], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, XDG_DATA_HOME: home },
    stdio: 'ignore',
  });
  await once(caddy, 'spawn');
  onTestFinished(async () => {
    caddy.kill('SIGKILL');
    await once(caddy, 'close');
  });
  const authority = () =>
    readFile(join(home, 'caddy/pki/authorities/local/root.crt'), 'utf8');
  await expect.poll(authority).toContain('END CERTIFICATE');
  return { url, tls: { ca: await authority(), family: 4 } };
};

test('behind the Caddy recipe, a large stalling upload arrives and links are HTTPS', async () => {
  const server = await serveOn({
    ...(await newStorage()).env,
    TRUST_PROXY: 'loopback',
  });
  const owner = await server.signUp();
  const { id: sessionId } = await createSession(owner);
  const { url, tls } = await startCaddy(server.port);
  const outside = axios.create({
    baseURL: url,
    proxy: false,
    httpsAgent: new Agent(tls),
    headers: { authorization: `Bearer ${owner.accessToken}` },
  });
  await expect
    .poll(async () => (await outside.get('/health')).data.status)
    .toBe('ok');

  const picture = await realisticJpeg(3);
  // Comment segments bring it close to the limit of 25 MB.
  const comment = Buffer.alloc(65537, Buffer.from('fffeffff', 'hex'));
  const comments = Math.floor(
    (25 * 1024 * 1024 - picture.length) / comment.length,
  );
  const photo = Buffer.concat([
    picture.subarray(0, 2),
    ...Array(comments).fill(comment),
    picture.subarray(2),
  ]);
  const upload = await startUpload({ ...owner, url, tls }, sessionId, {
    photo,
  });
  await untilStaged(server);
  // Longer than the app itself waits for progress.
  await sleep(35_000);
  expect((await upload.finish()).status).toBe(201);

  const { data: link } = await outside.post('/links', {
    scope: 'session',
    sessionId,
    expiresInDays: 1,
  });
  expect(link.url).toBe(`${url}/s/${link.token}`);
  const page = await outside.get(link.url);
  expect(page.data).toContain('Download all');
  expect(page.headers['strict-transport-security']).toContain('max-age');
});
