const SHELL = '/app/';
const CACHE_PREFIX = 'app-shell:';

const isShellFile = (url: string) =>
  ['_expo/', 'assets/', 'favicon'].some((start) =>
    url.startsWith(location.origin + SHELL + start),
  );

/** Stores this build's page and files where public/service-worker.js finds them. Browser only. */
export const keepShellOffline = async () => {
  if (__DEV__ || !isSecureContext) return;
  const scripts = Array.from(document.scripts, ({ src }) => src).filter(
    isShellFile,
  );
  const name = CACHE_PREFIX + scripts.join();
  const cache = await caches.open(name);
  // A page is stored with its own scripts or not at all, and only then does the last build go.
  if (!(await cache.match(SHELL))) await cache.addAll([SHELL, ...scripts]);
  for (const other of await caches.keys())
    if (other !== name) await caches.delete(other);

  const keep = async (url: string) => {
    if (isShellFile(url) && !(await cache.match(url))) await cache.add(url);
  };
  new PerformanceObserver(
    (entries) =>
      void Promise.allSettled(
        entries.getEntries().map(({ name }) => keep(name)),
      ),
  ).observe({ type: 'resource', buffered: true });

  await navigator.serviceWorker.register(`${SHELL}service-worker.js`, {
    scope: '/app',
  });
};
