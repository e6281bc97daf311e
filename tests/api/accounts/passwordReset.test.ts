import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { HOUR, SECOND } from '@work-photos/shared/durations';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/testServer';

const inbox: { to: string; body: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such box') : undefined),
  onData: async (stream, { envelope }, done) => {
    const body = (await text(stream)).replaceAll('=\r\n', '');
    inbox.push({ to: envelope.rcptTo[0]!.address, body });
    done();
  },
});

let server: TestServer;
let time = Date.parse('2027-01-06T08:00:00Z');
const startMailingServer = () => {
  const { port } = smtp.server.address() as AddressInfo;
  return startTestServer({
    now: () => time,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'photos@example.com',
      PUBLIC_URL: 'https://photos.example.com',
    },
  });
};
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startMailingServer();
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const mailedPath = async (email: string) => {
  inbox.length = 0;
  await server.api.post('/auth/reset', { email });
  await expect.poll(() => inbox.map(({ to }) => to)).toEqual([email]);
  return /https:\/\/photos\.example\.com(\/reset\/\S+)/.exec(
    inbox[0]!.body,
  )![1]!;
};

const choose = async (path: string, password: string) => {
  const body = new URLSearchParams({ password });
  const reply = await fetch(server.url + path, { method: 'POST', body });
  return { status: reply.status, page: await reply.text() };
};
const signInStatus = async (email: string, password: string) =>
  (await server.api.post('/auth/login', { email, password })).status;

test('the mailed link sets the password and ends every sign-in', async () => {
  const account = await server.signUp();
  const path = await mailedPath(account.email);
  // A mail scanner's visit must not use it up.
  const form = await server.api.get(path);
  expect(form.body).toContain('name="password"');
  expect(form.headers.get('referrer-policy')).toBe('no-referrer');

  const tooShort = await choose(path, 'short');
  expect(tooShort.status).toBe(400);
  expect(tooShort.page).toContain('at least 8 characters');
  expect((await account.get('/account')).status).toBe(200);

  expect((await choose(path, 'neues Paßwort & +1')).status).toBe(200);
  expect(await signInStatus(account.email, 'neues Paßwort & +1')).toBe(200);
  expect(await signInStatus(account.email, account.password)).toBe(401);
  expect((await account.get('/account')).status).toBe(401);
  expect((await server.api.post('/auth/refresh', account)).status).toBe(401);
  expect(server.logged.join()).not.toContain(path.slice(-32));
});

test('a link works once, even when raced, and kills the other links', async () => {
  const { email } = await server.signUp();
  const first = await mailedPath(email);
  time += SECOND;
  const second = await mailedPath(email);
  time += SECOND;
  const raced = await Promise.all([
    choose(first, 'password one'),
    choose(first, 'password two'),
  ]);
  expect(raced.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await server.api.get(second)).status).toBe(400);
});

test('a link lasts an hour, and cannot be altered', async () => {
  const path = await mailedPath((await server.signUp()).email);
  expect((await server.api.get(path.replace('.1', '.2'))).status).toBe(400);
  time += HOUR - 1;
  expect((await server.api.get(path)).status).toBe(200);
  time += 1;
  expect((await choose(path, 'too late for this')).status).toBe(400);
});

test("a deleted account's link does not open a new account with its email", async () => {
  const account = await server.signUp();
  const path = await mailedPath(account.email);
  await account.delete('/account');
  time += SECOND;
  await server.signUp(account.email);
  expect((await choose(path, 'taking it over')).status).toBe(400);
});

test('the answer is the same for an unknown address and for mail that fails', async () => {
  await server.signUp('bounce@example.com');
  inbox.length = 0;
  for (const email of ['nobody@example.com', 'bounce@example.com']) {
    const { status, body } = await server.api.post('/auth/reset', { email });
    expect({ status, body }).toEqual({
      status: 202,
      body: { delivery: 'email' },
    });
  }
  await expect
    .poll(() => server.logged.join())
    .toContain('reset email was not sent');
  expect(inbox).toEqual([]);
  expect(server.logged.join()).not.toContain('/reset/');
});

test('a link that was asked for just before a stop is still mailed', async () => {
  const stopping = await startMailingServer();
  const { email } = await stopping.signUp();
  inbox.length = 0;
  await stopping.api.post('/auth/reset', { email });
  await stopping.stop();
  expect(inbox.map(({ to }) => to)).toEqual([email]);
});
