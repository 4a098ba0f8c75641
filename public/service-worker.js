// Keeps one whole release of the web build, so that the app opens at once and offline.
// The build puts `RELEASE` above this line; a new release therefore changes this file, and installs.
/* global RELEASE */

const KEPT = new Set([...RELEASE.files, ...RELEASE.syllables, ...RELEASE.extras]);

/** A file from this release's cache. One that is not there yet is fetched, and kept. */
async function keep(file) {
  const cache = await caches.open(RELEASE.id);
  const kept = await cache.match(file, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(file);
  if (response.ok) await cache.put(file, response.clone()).catch(() => undefined);
  return response;
}

self.addEventListener('install', (event) => {
  // A new release must draw all that the old one could. A first visit fetches the syllables later: see below.
  const files = self.registration.active ? [...RELEASE.files, ...RELEASE.syllables] : RELEASE.files;
  event.waitUntil(
    caches
      .open(RELEASE.id)
      .then((cache) => cache.addAll(files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((name) => name !== RELEASE.id).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim()),
  );
});

// The page says when it has what it came for, so that these do not compete with its first screen.
self.addEventListener('message', (event) => event.waitUntil(Promise.allSettled(RELEASE.syllables.map(keep))));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isScreen = request.mode === 'navigate' && !/^\/(api|fonts)\//.test(pathname);
  const file = KEPT.has(pathname) ? pathname : isScreen && '/index.html';
  if (file && request.method === 'GET') event.respondWith(keep(file));
});
