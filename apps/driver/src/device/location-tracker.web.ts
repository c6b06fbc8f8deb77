import { createGpsReading } from './create-gps-reading';
import { READING_INTERVAL_MS, type GpsReading, type LocationTracker, type ReadingListener } from './driver-services';

export function createLocationTracker(): LocationTracker {
  let listener: ReadingListener | undefined;
  let latestReading: GpsReading | null = null;
  let subscription: { watchId: number; intervalId: number } | null = null;

  function deliverReading(reading: GpsReading | null): void {
    latestReading = reading;
    if (reading) void listener?.([reading]);
  }

  return {
    setListener(nextListener): void {
      listener = nextListener;
    },
    startUpdates(): Promise<boolean> {
      subscription ??= {
        watchId: navigator.geolocation.watchPosition(
          (position) => deliverReading(createGpsReading(position)),
          () => deliverReading(null),
          { enableHighAccuracy: true },
        ),
        // A browser reports only changes, so the position of a stationary car is repeated.
        intervalId: window.setInterval(() => deliverReading(latestReading), READING_INTERVAL_MS),
      };
      return Promise.resolve(true);
    },
    stopUpdates(): Promise<void> {
      if (subscription) {
        navigator.geolocation.clearWatch(subscription.watchId);
        window.clearInterval(subscription.intervalId);
      }
      subscription = null;
      latestReading = null;
      return Promise.resolve();
    },
  };
}
