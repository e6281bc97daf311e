import { SERVER_TIME_HEADER } from '@work-photos/shared/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { version } from '../../package.json';
import { sessionBody } from '../support/records';
import { startTestServer, type TestServer } from '../support/testServer';

const time = '2027-01-06T08:00:00.000Z';
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: () => Date.parse(time) });
});
afterAll(() => server.stop());

test('/health gives the version and time', async () => {
  expect((await server.api.get('/health')).body).toEqual({
    status: 'ok',
    version,
    time,
  });
});

test.each([
  ['/health', 200],
  ['/account', 401],
  ['/no/such/route', 404],
])("%s carries the server's time and is never cached", async (path, status) => {
  const reply = await server.api.get(path);
  expect(reply.status).toBe(status);
  expect(reply.headers.get(SERVER_TIME_HEADER)).toBe(time);
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['broken JSON', '{"email":', {}, 400],
  ['no body', undefined, {}, 400],
  ['another type', 'email=a', { 'content-type': 'text/plain' }, 400],
  [
    'an unknown charset',
    '{}',
    { 'content-type': 'application/json; charset=latin9' },
    400,
  ],
  ['broken gzip', '{}', { 'content-encoding': 'gzip' }, 400],
  ['more than 256 kB', JSON.stringify(['x'.repeat(256 * 1024)]), {}, 413],
])(
  '%s is refused with a code and a message',
  async (_name, body, headers, status) => {
    const reply = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
    expect(reply.status).toBe(status);
    expect(await reply.json()).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);

test("a failed query is logged without the user's text, and told to no caller", async () => {
  const account = await server.signUp();
  await server.services.db.execute(
    `alter table sessions add constraint made_to_fail check (notes = '')`,
  );
  const reply = await account.post(
    '/sessions',
    sessionBody({ notes: 'gate code 4711' }),
  );
  expect(reply.body).toEqual({
    code: 'server_error',
    message: 'Something went wrong on the server',
  });
  await expect.poll(() => server.logged.join()).toContain('made_to_fail');
  expect(server.logged.join()).not.toContain('gate code');
});
