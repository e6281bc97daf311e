import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { BrowserContext, Page } from '@playwright/test';
import { build } from 'vite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LAN_HOST, launchBrowser } from '../support/browser';
import { tinyJpeg } from '../support/jpegs';
import type * as Adapters from './contract/browserEntry';
import { deviceContract } from './contract/deviceContract';

declare const adapters: typeof Adapters;

let context: BrowserContext;
let page: Page;
let port: number;

const bundleAdapters = async () => {
  const entry = new URL('contract/browserEntry.ts', import.meta.url);
  const [{ output }] = (await build({
    configFile: false,
    logLevel: 'error',
    resolve: { extensions: ['.web.ts', '.web.tsx', '.ts', '.tsx', '.js'] },
    define: { 'process.env.NODE_ENV': '"development"' },
    oxc: { jsx: { runtime: 'automatic' } },
    build: {
      write: false,
      lib: { entry: fileURLToPath(entry), name: 'adapters', formats: ['iife'] },
    },
  })) as [{ output: [{ code: string }] }];
  return output[0].code;
};

const openTab = async (host = '127.0.0.1') => {
  const tab = await context.newPage();
  await tab.goto(`http://${host}:${port}/`);
  return tab;
};

const server = createServer();

beforeAll(async () => {
  const html = `<script>${await bundleAdapters()}</script>`;
  server.on('request', (_, response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(html),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = (server.address() as AddressInfo).port;
  context = await (await launchBrowser()).newContext();
  page = await openTab();
});

afterAll(async () => {
  await context.browser()?.close();
  server.close();
});

/** An adapter whose calls run in the page. */
const inPage = <Name extends 'work' | 'cache' | 'keychain' | 'files'>(
  name: Name,
) =>
  new Proxy({} as (typeof Adapters)[Name], {
    get:
      (_, method) =>
      (...args: unknown[]) =>
        page.evaluate(
          `adapters.${name}.${String(method)}(...${JSON.stringify(args)})`,
        ),
  });

const shoot = (jpeg: Buffer) =>
  page.evaluate(
    (bytes) =>
      URL.createObjectURL(
        new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }),
      ),
    [...jpeg],
  );

deviceContract(
  { describe, test, expect },
  {
    device: {
      work: inPage('work'),
      cache: inPage('cache'),
      keychain: inPage('keychain'),
      files: inPage('files'),
      newId: () => page.evaluate(() => adapters.newId()),
    },
    shoot,
    shownBytes: async (file) =>
      Buffer.from(
        await page.evaluate(async (file) => {
          const shown = await fetch((await adapters.files.open(file)).uri);
          return new Uint8Array(await shown.arrayBuffer());
        }, file),
      ),
    captureBurst: (count) =>
      page.evaluate((count) => {
        const root = adapters.createRoot(document.body);
        return adapters
          .captureBurst((camera) => root.render(camera), count)
          .finally(() => root.unmount());
      }, count),
    async savedToGallery(file, name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.evaluate(
          ({ file, name }) => adapters.saveToGallery({ file }, name),
          { file, name },
        ),
      ]);
      return {
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },
    async uploadedPart(file) {
      const { bytes, type } = await page.evaluate(async (file) => {
        const blob = (await adapters.files.uploadPart(file)) as Blob;
        return {
          bytes: new Uint8Array(await blob.arrayBuffer()),
          type: blob.type,
        };
      }, file);
      return { bytes: Buffer.from(bytes), type };
    },
  },
);

test('saving a photo downloads it under its name, and a page that is no photo is refused', async () => {
  const url = await shoot(await tinyJpeg());
  const save = (url: string) =>
    page.evaluate((url) => adapters.saveToGallery({ url }, 'Café 1.jpg'), url);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    save(url),
  ]);
  expect(download.suggestedFilename()).toBe('Café 1.jpg');
  await expect(save('/login')).rejects.toThrow(/could not be downloaded/);
});

describe('tabs', () => {
  /** A tab writes "stopping" when told to stop, and has stopped once the test says so. */
  const claim = (tab: Page) =>
    tab.evaluate(() =>
      adapters.claimInstance(async () => {
        document.title = 'stopping';
        await new Promise((stopped) => addEventListener('stopped', stopped));
      }),
    );
  const finishStopping = (tab: Page) =>
    tab.evaluate(() => dispatchEvent(new Event('stopped')));

  test('a newer tab starts only when the older has stopped, and can be replaced in turn', async () => {
    const [older, newer] = [await openTab(), await openTab()];
    await claim(older);
    let started = false;
    const claimed = claim(newer).then(() => (started = true));
    await expect.poll(() => older.title()).toBe('stopping');
    expect(started).toBe(false);
    await finishStopping(older);
    await claimed;

    const reclaimed = claim(older);
    await expect.poll(() => newer.title()).toBe('stopping');
    await finishStopping(newer);
    await reclaimed;
    await Promise.all([older.close(), newer.close()]);
  });

  test('over plain HTTP, ids are made and the older tab is told to stop', async () => {
    const [older, newer] = [await openTab(LAN_HOST), await openTab(LAN_HOST)];
    expect(await older.evaluate(() => isSecureContext)).toBe(false);
    expect(await older.evaluate(() => adapters.newId())).toHaveLength(36);
    await claim(older);
    await claim(newer);
    await expect.poll(() => older.title()).toBe('stopping');
  });
});
