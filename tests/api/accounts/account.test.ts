import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { users } from '../../../backend/db/models/users';
import { mediaFiles } from '../../support/mediaFiles';
import { expectSharedJob, makeSharedJob } from '../../support/sharedJob';
import { startTestServer, type TestServer } from '../../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('keepLocalCopy is the only thing that can be edited, and only on your own account', async () => {
  const [me, other] = [await server.signUp(), await server.signUp()];
  const { body } = await me.patch('/account', {
    keepLocalCopy: true,
    email: 'changed@example.com',
  });
  expect(body).toMatchObject({ email: me.email, keepLocalCopy: true });
  expect((await me.get('/account')).body).toEqual(body);
  expect((await other.get('/account')).body.keepLocalCopy).toBe(false);

  const refused = await me.patch('/account', { keepLocalCopy: 'yes' });
  expect(refused.status).toBe(400);
  expect(refused.body.message).toContain('keepLocalCopy');
});

test.each(['GET', 'PATCH', 'DELETE'])(
  '%s /account needs a sign-in',
  async (method) => {
    expect((await server.api.send(method, '/account')).status).toBe(401);
  },
);

test('deleting kills tokens and links at once, frees the email, and purges only that account', async () => {
  const [leaving, staying] = [await server.signUp(), await server.signUp()];
  const keptJob = await makeSharedJob(staying);
  const originals = async () =>
    (await mediaFiles(server.dataDir)).filter((file) =>
      file.endsWith('original.jpg'),
    );
  const keptFiles = await originals();
  const job = await makeSharedJob(leaving);
  const otherDevice = await server.signIn(leaving.email);

  expect((await leaving.delete('/account')).status).toBe(202);

  expect((await otherDevice.get('/sessions')).status).toBe(401);
  expect((await server.api.post('/auth/refresh', leaving)).status).toBe(401);
  expect((await server.api.get(job.link.path)).status).toBe(410);
  expect((await server.api.get(job.photo.urls.original)).status).toBe(401);
  await expect(server.signIn(leaving.email)).rejects.toThrow(
    'wrong_credentials',
  );
  const returning = await server.signUp(leaving.email);
  expect((await returning.get('/sessions')).body.sessions).toEqual([]);

  await expect
    .poll(() => server.services.db.$count(users, eq(users.id, leaving.userId)))
    .toBe(0);
  expect(await originals()).toEqual(keptFiles);
  await expectSharedJob(server.url, staying.accessToken, keptJob);
});
