/**
 * Part of the service worker. A page stays open when a new build takes over, and may yet need a
 * script of its own build, such as the map's. Workbox is about to delete those, so they are copied.
 */

const REPLACED = 'replaced-scripts';

async function keepReplacedScripts() {
  await self.caches.delete(REPLACED);
  const replaced = await self.caches.open(REPLACED);
  const names = await self.caches.keys();
  for (const name of names.filter((it) => it.startsWith('workbox-precache'))) {
    const saved = await self.caches.open(name);
    for (const request of await saved.keys()) {
      if (request.url.includes('/_expo/static/'))
        await replaced.put(request, await saved.match(request));
    }
  }
}

self.addEventListener('install', (event) => {
  // Short of space, the new build matters more.
  if (self.registration.active) event.waitUntil(keepReplacedScripts().catch(console.warn));
});
