import { DAY, MINUTE } from '@work-photos/shared/durations';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient, testPassword } from '../../support/apiClient';
import { startTestServer, type TestServer } from '../../support/testServer';

let server: TestServer;
let time = Date.parse('2027-01-06T08:00:00Z');
beforeAll(async () => {
  server = await startTestServer({ now: () => time });
});
afterAll(() => server.stop());

const refresh = (refreshToken: string) =>
  server.api.post('/auth/refresh', { refreshToken });
const statusWith = async (accessToken: string) =>
  (await apiClient(server.url, accessToken).get('/account')).status;

describe('signing up and in', () => {
  test('an email matches whatever its case, spaces or accents', async () => {
    const made = await server.api.post('/auth/signup', {
      email: ' René@Example.com ',
      password: 'café au lait',
    });
    expect(made.status).toBe(201);
    expect(made.body.user).toEqual({
      id: expect.any(String),
      email: 'rené@example.com',
      createdAt: new Date(time).toISOString(),
      keepLocalCopy: false,
      deletionRequestedAt: null,
    });
    const retyped = {
      email: 'RENÉ@example.COM'.normalize('NFD'),
      password: 'café au lait'.normalize('NFD'),
    };
    const again = await server.api.post('/auth/login', retyped);
    expect(again.body.user).toEqual(made.body.user);
    expect((await server.api.post('/auth/signup', retyped)).status).toBe(409);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.signUp();
    for (const tried of [email, 'nobody@example.com']) {
      const reply = await server.api.post('/auth/login', {
        email: tried,
        password: 'not the password',
      });
      expect(reply.status).toBe(401);
      expect(reply.body.message).toBe('Wrong email or password');
    }
  });

  test.each([
    [{ email: 'no-at-sign', password: testPassword }, /valid email/],
    [{ email: 'a@example.com', password: 'seven77' }, /at least 8/],
    [{ email: 'a\0@example.com', password: testPassword }, /valid email/],
    [[], /expected object/],
  ])('sign-up refuses %j', async (body, message) => {
    const reply = await server.api.post('/auth/signup', body);
    expect(reply.status).toBe(400);
    expect(reply.body.message).toMatch(message);
  });

  test('of simultaneous sign-ups with one email, one wins', async () => {
    const body = { email: 'twice@example.com', password: testPassword };
    const replies = await Promise.all(
      [1, 2, 3].map(() => server.api.post('/auth/signup', body)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('passwords are stored as argon2id', async () => {
    const { userId } = await server.signUp();
    const stored = await server.services.db.execute(
      `select password_hash from users where id = '${userId}'`,
    );
    expect(JSON.stringify(stored)).toContain('"$argon2id$');
  });

  test('ALLOW_SIGNUP=false closes sign-up', async () => {
    const closed = await startTestServer({ env: { ALLOW_SIGNUP: 'false' } });
    await expect(closed.signUp()).rejects.toThrow('signup_closed');
    await closed.stop();
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh gives another', async () => {
    const account = await server.signUp();
    time += 15 * MINUTE - 1;
    expect(await statusWith(account.accessToken)).toBe(200);
    time += 1;
    expect(await statusWith(account.accessToken)).toBe(401);
    const { body } = await refresh(account.refreshToken);
    expect(await statusWith(body.accessToken)).toBe(200);
  });

  test('neither token passes for the other, nor when altered', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    expect(await statusWith(refreshToken)).toBe(401);
    expect(await statusWith(accessToken.replace('.1', '.2'))).toBe(401);
    expect((await refresh(accessToken)).status).toBe(401);
    expect((await refresh(refreshToken.replace('.0.', '.1.'))).status).toBe(
      401,
    );
    expect(await statusWith(accessToken)).toBe(200);
  });

  test('a repeated refresh returns the same successor', async () => {
    const { refreshToken } = await server.signUp();
    const replies = await Promise.all(
      [1, 2, 3].map(() => refresh(refreshToken)),
    );
    time += DAY;
    replies.push(await refresh(refreshToken));
    const successors = new Set(replies.map(({ body }) => body.refreshToken));
    expect([...successors]).toEqual([expect.any(String)]);
    expect(successors).not.toContain(refreshToken);
    expect(await statusWith(replies[3]!.body.accessToken)).toBe(200);
  });

  test('once the successor is used, the old token ends that sign-in alone', async () => {
    const first = await server.signUp();
    const otherDevice = await server.signIn(first.email);
    const second = (await refresh(first.refreshToken)).body;
    const third = (await refresh(second.refreshToken)).body;
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    expect(await statusWith(third.accessToken)).toBe(401);
    expect(await statusWith(otherDevice.accessToken)).toBe(200);
  });

  test('a sign-in ends after a year without use', async () => {
    const { refreshToken } = await server.signUp();
    time += 364 * DAY;
    const { status, body } = await refresh(refreshToken);
    expect(status).toBe(200);
    time += 365 * DAY;
    expect((await refresh(body.refreshToken)).status).toBe(401);
  });

  test('signing out kills both tokens, and is safe to repeat', async () => {
    const { accessToken, refreshToken, email } = await server.signUp();
    const otherDevice = await server.signIn(email);
    const signOut = () => server.api.post('/auth/logout', { refreshToken });
    expect((await signOut()).status).toBe(204);
    expect((await signOut()).status).toBe(204);
    expect(await statusWith(accessToken)).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect(await statusWith(otherDevice.accessToken)).toBe(200);
  });
});
