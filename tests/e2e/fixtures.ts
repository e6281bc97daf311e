import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { build } from '../support/build';
import {
  startServerProcess,
  type ServerProcess,
} from '../support/serverProcess';

export { expect };

export interface WorkerOptions {
  /** Whether the browser app has to be built. */
  withApp: boolean;
}

interface Guard {
  /** Lets this test cause console errors that match, such as /status of 410/. */
  allow(...patterns: RegExp[]): void;
  watch(context: BrowserContext): void;
}

interface Fixtures {
  /** Fails the test on a console error, an uncaught exception or a request to another host. */
  guard: Guard;
  /** A page in a browser of its own: another device, or a client who is signed out. */
  otherBrowser(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<
  Fixtures,
  WorkerOptions & { server: ServerProcess }
>({
  withApp: [true, { option: true, scope: 'worker' }],

  server: [
    async ({ withApp }, use) => {
      if (withApp) build('app');
      const server = await startServerProcess();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  guard: async ({ server }, use) => {
    const problems: string[] = [];
    const allowed: RegExp[] = [];
    const { hostname } = new URL(server.url);
    await use({
      allow: (...patterns) => void allowed.push(...patterns),
      watch(context) {
        context.on('console', (message) => {
          if (message.type() === 'error')
            problems.push(`${message.text()} (${message.location().url})`);
        });
        context.on('weberror', (failure) =>
          problems.push(`Uncaught: ${failure.error().stack}`),
        );
        context.on('request', (request) => {
          const url = new URL(request.url());
          if (url.hostname && url.hostname !== hostname)
            problems.push(`Request to another host: ${url}`);
        });
      },
    });
    expect(
      problems.filter((text) => !allowed.some((pattern) => pattern.test(text))),
    ).toEqual([]);
  },

  context: async ({ context, guard }, use) => {
    guard.watch(context);
    await use(context);
  },

  otherBrowser: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
