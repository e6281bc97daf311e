/* global self, caches */

// Opens the app with no connection. This only reads the cache, which the page
// fills with its own files (src/device/keepShellOffline.ts): never photos or API replies.

const SHELL = '/app/';
const PAGE_PATIENCE_MS = 3000;

const freshOrStoredPage = async (request) => {
  const stored = await caches.match(SHELL, { ignoreVary: true });
  if (!stored) return fetch(request);
  return Promise.race([
    fetch(request).then(
      (response) => (response.status >= 500 ? stored : response),
      () => stored,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS, stored)),
  ]);
};

const storedOrFreshFile = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate')
    event.respondWith(freshOrStoredPage(request));
  else if (request.url.startsWith(self.location.origin + SHELL))
    event.respondWith(storedOrFreshFile(request));
});
