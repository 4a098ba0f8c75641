// Keeps one whole release of the web build, so that the app opens at once and offline.
// The build puts `RELEASE` above this line; a new release therefore changes this file, and installs.
/* global RELEASE */

self.addEventListener('install', (event) => {
  const requests = RELEASE.files.map((file) => new Request(file, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(RELEASE.id)
      .then((cache) => cache.addAll(requests))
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

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isScreen = request.mode === 'navigate' && !pathname.startsWith('/api/');
  const file = RELEASE.files.includes(pathname) ? pathname : isScreen && '/index.html';
  if (!file || request.method !== 'GET') return;
  event.respondWith(
    caches.match(file, { cacheName: RELEASE.id, ignoreVary: true }).then((kept) => kept ?? fetch(request)),
  );
});
