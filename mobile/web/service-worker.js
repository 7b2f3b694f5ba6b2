/* global BUILD */
// Keeps the app's own files, and nothing from the API. The build puts `BUILD` above this line.
const PAGE = '/app/';

self.addEventListener('install', event => {
  const files = [PAGE, ...BUILD.files];
  event.waitUntil(caches.open(BUILD.id).then(cache => cache.addAll(files)));
  self.skipWaiting();
});

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(id => id !== BUILD.id);
  await Promise.all(older.map(id => caches.delete(id)));
  await self.clients.claim();
}

self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));

const saved = request => caches.match(request, { ignoreVary: true });

self.addEventListener('fetch', event => {
  const { request } = event;
  if (!new URL(request.url).pathname.startsWith(PAGE)) return;
  event.respondWith(
    request.mode === 'navigate'
      ? fetch(request, { signal: AbortSignal.timeout(4000) }).catch(() => saved(PAGE))
      : saved(request).then(file => file ?? fetch(request)),
  );
});
