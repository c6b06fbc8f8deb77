import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

// build-service-worker.ts defines these three.
declare const BASE_PATH: string;
declare const ROUTE_PATTERN: string;
declare const PRECACHE_ENTRIES: PrecacheEntry[];

const NAVIGATION_TIMEOUT_SECONDS = 3;
// The number of lazy chunks and images in about two builds.
const MAX_LAZY_ASSET_COUNT = 16;

/** The URL of each of these files contains a content hash or a version. */
const ASSET_PREFIXES = ['/_expo/', '/assets/', '/maplibre-gl-worker.mjs'].map((prefix) => BASE_PATH + prefix);

function matchIndexPage(): Promise<Response | undefined> {
  return matchPrecache(`${BASE_PATH}/index.html`);
}

// The server's page comes first, so a new build runs on the next load. It is never cached here, because the
// precached page is the only one whose scripts are certain to be available offline.
const navigationStrategy = new NetworkOnly({
  networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
  plugins: [
    {
      handlerDidError: matchIndexPage,
      fetchDidSucceed: async ({ response }): Promise<Response> =>
        response.status >= 500 ? ((await matchIndexPage()) ?? response) : response,
    },
  ],
});

// The scope of the rider app's worker is the whole origin, so only the app's own routes and files are matched.
registerRoute(new NavigationRoute(navigationStrategy, { allowlist: [new RegExp(ROUTE_PATTERN)] }));
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && ASSET_PREFIXES.some((prefix) => url.pathname.startsWith(prefix)),
  new CacheFirst({
    cacheName: `lazy-assets-${self.registration.scope}`,
    plugins: [new ExpirationPlugin({ maxEntries: MAX_LAZY_ASSET_COUNT })],
  }),
);

void self.skipWaiting();
clientsClaim();
