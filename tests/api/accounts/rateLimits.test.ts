import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: 'loopback' } });
});
afterAll(() => server.stop());

/** As the reverse proxy would pass on a call from that address. */
const postFrom = (caller: string, path: string, body: object) =>
  server.api.send('POST', path, body, { 'x-forwarded-for': caller });

const statusesOf = async (
  count: number,
  call: (index: number) => Promise<{ status: number }>,
) => {
  const statuses = new Set<number>();
  for (let index = 0; index < count; index += 1)
    statuses.add((await call(index)).status);
  return [...statuses];
};

test('after ten wrong passwords guesses are refused, and the owner still gets in from anywhere', async () => {
  const { email, password } = await server.signUp();
  const guess = (index = 0) =>
    postFrom('192.0.2.1', '/auth/login', {
      email: index % 2 ? ` ${email.toUpperCase()}` : email,
      password: 'a wrong guess',
    });
  expect(await statusesOf(10, guess)).toEqual([401]);
  const refused = await guess();
  expect(refused.body.code).toBe('too_many_requests');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  for (const caller of ['192.0.2.2', '192.0.2.1']) {
    const reply = await postFrom(caller, '/auth/login', { email, password });
    expect(reply.status).toBe(200);
  }

  // Past the limit only one try is checked at a time, so guessing in parallel gains nothing.
  const together = await Promise.all(
    [1, 2, 3].map(() =>
      postFrom('192.0.2.1', '/auth/login', { email, password }),
    ),
  );
  expect(together.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
});

test('right passwords are not counted', async () => {
  const { email, password } = await server.signUp();
  const signIn = (tried: string) =>
    postFrom('192.0.2.3', '/auth/login', { email, password: tried });
  expect(await statusesOf(12, () => signIn(password))).toEqual([200]);
  expect((await signIn('a slip of the thumb')).status).toBe(401);
});

test('one caller cannot try a password on many accounts', async () => {
  const guess = (index: number) =>
    postFrom('192.0.2.4', '/auth/login', {
      email: `user${index}@example.com`,
      password: 'password',
    });
  expect(await statusesOf(100, guess)).toEqual([401]);
  expect((await guess(100)).status).toBe(429);
});

test("reset requests are limited by caller, so a stranger cannot use up the owner's", async () => {
  const { email } = await server.signUp();
  const ask = (caller: string, about = email) =>
    postFrom(caller, '/auth/reset', { email: about });
  expect(await statusesOf(5, () => ask('192.0.2.5'))).toEqual([202]);
  const refused = await ask('192.0.2.5');
  expect(refused.status).toBe(429);
  expect(refused.headers.has('retry-after')).toBe(true);
  expect((await ask('192.0.2.6')).body).toEqual({ delivery: 'operator' });

  expect(
    await statusesOf(30, (index) => ask('192.0.2.7', `${index}@example.com`)),
  ).toEqual([202]);
  expect((await ask('192.0.2.7')).status).toBe(429);
});
