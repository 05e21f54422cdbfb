// Serves the stand-in device's files by URI, and the lazily loaded assets when offline.
// dev/device/storage.ts writes the files; dev/device/offlineAssets.ts fills the cache.

const openDatabase = () => toPromise(indexedDB.open('keyval-store'));

function toPromise(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function serveDeviceFile(uri) {
  const database = await openDatabase();
  const file = await toPromise(database.transaction('keyval').objectStore('keyval').get(uri));
  database.close();
  const headers = { 'Cache-Control': 'no-store' };
  return file ? new Response(file.blob, { headers }) : new Response(null, { status: 404 });
}

async function serveAsset(request) {
  try {
    return await fetch(request);
  } catch {
    return (await caches.match(request, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', () => self.skipWaiting());

// A page is not controlled on its first load or after a hard reload, so it asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith('/device/')) event.respondWith(serveDeviceFile(event.request.url));
  else if (/^\/(build|assets)\//.test(pathname)) event.respondWith(serveAsset(event.request));
});
