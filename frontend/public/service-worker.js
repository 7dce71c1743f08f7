// Keeps one whole copy of the web app, so that tickets open after a start with no network. It never sees API calls.
const CACHE = "ttb-app";
const PAGE = self.registration.scope;
const PATIENCE_MS = 3000;

// Every exported file but the page and its icon has a hash in its name, so a cached one is never stale.
const SCRIPT_PATH = /\/app\/_expo\/static\/[^"]+/g;
const ASSET_PATH = /\/app\/(?:assets\/[^"]+\.(?:ttf|png)|favicon\.ico)/g;

async function cached(cache, path) {
  if (!(await cache.match(path, { ignoreVary: true }))) await cache.add(path);
  return cache.match(path, { ignoreVary: true });
}

/** The page goes in only after all that it needs, so a broken download leaves the last release whole. */
async function keepRelease(page) {
  const html = await page.clone().text();
  const scripts = html.match(SCRIPT_PATH);
  if (!page.ok || !scripts) return;
  const cache = await caches.open(CACHE);
  if (html === (await (await cache.match(PAGE, { ignoreVary: true }))?.text())) return;

  const sources = await Promise.all(scripts.map(async (path) => (await cached(cache, path)).text()));
  const assets = new Set([html, ...sources].flatMap((source) => source.match(ASSET_PATH) ?? []));
  await Promise.all([...assets].map((path) => cached(cache, path)));
  await cache.put(PAGE, page);

  const needed = new Set([PAGE, ...scripts, ...assets].map((path) => new URL(path, PAGE).href));
  for (const request of await cache.keys()) if (!needed.has(request.url)) await cache.delete(request);
}

/** The network's page, so that updates arrive; the kept one when the network is down, failing or slow. */
async function openPage(event) {
  const fresh = fetch(event.request);
  event.waitUntil(fresh.then((page) => keepRelease(page.clone())).catch(() => undefined));
  const kept = await caches.match(PAGE, { ignoreVary: true });
  if (!kept) return fresh;
  const answered = fresh.then((page) => (page.status < 500 ? page : kept)).catch(() => kept);
  return Promise.race([answered, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
}

self.addEventListener("install", (event) => {
  event.waitUntil(
    fetch(PAGE)
      .then(keepRelease)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.method !== "GET" || !request.url.startsWith(PAGE)) return;
  if (request.mode === "navigate") event.respondWith(openPage(event));
  else event.respondWith(caches.match(request, { ignoreVary: true }).then((file) => file ?? fetch(request)));
});
