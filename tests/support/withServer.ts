import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Account } from './apiClient';
import { startTestServer, type TestServer } from './testServer';

type Options = Omit<Parameters<typeof startTestServer>[0], 'now'>;

/** One server for a file's tests. Each test gets a new account, and a clock that moves only when told. */
export const withServer = (options: Options = {}) => {
  const world = {} as { server: TestServer; owner: Account; nowMs: number };
  const resetClock = () => (world.nowMs = Date.parse('2025-03-01T12:00:00Z'));
  beforeAll(async () => {
    resetClock();
    world.server = await startTestServer({
      ...options,
      now: () => world.nowMs,
    });
  });
  beforeEach(async () => {
    resetClock();
    world.owner = await world.server.signUp();
  });
  afterAll(() => world.server.stop());
  return world;
};

/** A reply's status and error code, such as "410 session_deleted". */
export const outcome = ({ status, body }) =>
  status >= 400 ? `${status} ${body.code}` : `${status}`;

export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

export const range = (length: number) => [...Array(length).keys()];
