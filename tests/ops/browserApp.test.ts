import { afterAll, beforeAll, expect, test } from 'vitest';
import { build } from '../support/build';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  build('app');
  server = await startTestServer();
}, 600_000);
afterAll(() => server.stop());

test('/ leads to the app', async () => {
  expect((await server.api.get('/')).headers.get('location')).toBe('/app/');
});

test.each(['/app', '/app/', '/app/settings', '/app/sessions/12?from=1.5'])(
  '%s is the page, never stale, and demands no HTTPS',
  async (path) => {
    const { status, body, headers } = await server.api.get(path);
    expect(status).toBe(200);
    expect(body).toContain('<div id="root">');
    expect(headers.get('cache-control')).toBe('no-cache');
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
    expect(headers.get('content-security-policy')).not.toContain(
      'upgrade-insecure',
    );
    expect(headers.has('strict-transport-security')).toBe(false);
  },
);

test('its script is compressed and cached for good', async () => {
  const script = /src="(\/app\/[^"]+\.js)"/.exec(
    (await server.api.get('/app/')).body,
  )![1]!;
  const plain = await server.api.get(script, { 'accept-encoding': 'identity' });
  for (const encoding of ['br', 'gzip']) {
    const { headers, bytes } = await server.api.get(script, {
      'accept-encoding': encoding,
    });
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
    expect(bytes.equals(plain.bytes)).toBe(true);
  }
});

test('the service worker may control /app, and is never stale', async () => {
  const { headers } = await server.api.get('/app/service-worker.js');
  expect(headers.get('service-worker-allowed')).toBe('/app');
  expect(headers.get('cache-control')).toBe('no-cache');
});

test.each([
  ['/app/_expo/gone.js', 404],
  ['/app/%E0%A4%A', 400],
])('%s is refused', async (path, status) => {
  expect((await server.api.get(path)).status).toBe(status);
});
