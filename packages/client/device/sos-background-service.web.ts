import type { SosBackgroundService, Unsubscribe } from '../device-types/device-services';
import { createLocationService } from './location-service';

/** A browser offers no background execution, so positions arrive only while the page is open. */
export function createSosBackgroundService(): SosBackgroundService {
  const location = createLocationService();
  let stopWatching: Unsubscribe | undefined;

  return {
    async start(listener): Promise<void> {
      stopWatching?.();
      stopWatching = await location.watchPosition(listener);
    },
    stop: () => Promise.resolve(stopWatching?.()),
  };
}
