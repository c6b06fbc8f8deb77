import type { NetworkService } from '../device-types/device-services';

export function createNetworkService(): NetworkService {
  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    watchConnectivity(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', notifyListener, { signal: controller.signal });
      window.addEventListener('offline', notifyListener, { signal: controller.signal });
      notifyListener();
      return () => controller.abort();
    },
  };
}
