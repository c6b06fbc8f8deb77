import { RIDER_BASE_PATH } from '@campus-ride/domain/api/rider-base-path';
import { useEffect } from 'react';
import { useDeviceServices } from '../device/use-device-services';

const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
// The server also serves the rider app at the root, which must open offline too.
const SCOPE_PATH = BASE_PATH === RIDER_BASE_PATH ? '' : BASE_PATH;

/** On a first visit, chunks start to load before the worker controls the page. Workbox caches the URLs it is sent. */
function cacheLoadedAssets({ active: worker }: ServiceWorkerRegistration): void {
  const observer = new PerformanceObserver((entries) => {
    const urlsToCache = entries
      .getEntries()
      .map(({ name }) => name)
      .filter((url) => !url.includes('/api/'));
    if (urlsToCache.length > 0) worker?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } }, []);
  });
  observer.observe({ type: 'resource', buffered: true });
}

async function registerServiceWorker(container: ServiceWorkerContainer): Promise<void> {
  const registration = await container.register(`${SCOPE_PATH}/service-worker.js`, { scope: SCOPE_PATH || '/' });
  if (!registration.active) {
    container.addEventListener('controllerchange', () => cacheLoadedAssets(registration), { once: true });
  }
}

/** Lets the web app open offline. Call it once the fonts have loaded, so that the worker downloads nothing twice. */
export function useServiceWorker(): void {
  const { errorReporter } = useDeviceServices();

  useEffect(() => {
    // Metro serves no worker, and a browser offers none over plain HTTP.
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    registerServiceWorker(navigator.serviceWorker).catch(errorReporter.reportError);
  }, [errorReporter]);
}
