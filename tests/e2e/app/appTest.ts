import type { Page } from '@playwright/test';
import type { Account } from '../../support/apiClient';
import { createSession } from '../../support/records';
import { test as base } from '../fixtures';
import { openSession, signIn } from './actions';

export { expect } from '../fixtures';

export const SITE = '12 Mill Lane, Boulder';

interface AppFixtures {
  /** An API client for a new account. */
  account: Account;
  /** An active session at SITE, on the server. */
  session: { id: string };
  /** Signs a page in, and opens that session. */
  visitSession(page: Page): Promise<Page>;
}

export const test = base.extend<AppFixtures>({
  account: async ({ server }, use) => use(await server.signUp()),
  session: async ({ account }, use) =>
    use(
      await createSession(account, {
        address: SITE,
        startedAt: new Date().toISOString(),
      }),
    ),
  visitSession: ({ account, session: _session }, use) =>
    use(async (page) => {
      await signIn(page, account.email);
      await openSession(page, SITE);
      return page;
    }),
});

/** Polls what the server holds at a path. */
export const expectOnServer = (account: Account, path: string) =>
  base.expect.poll(async () => (await account.get(path)).body);
