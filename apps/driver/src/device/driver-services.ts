import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';

export const READING_INTERVAL_MS = 2 * SECOND_MS;

export interface GpsReading extends Omit<GpsFix, 'recordedAt'> {
  /** By the device's clock. */
  timestampMs: number;
}

export type ReadingListener = (readings: GpsReading[]) => Promise<void>;

/**
 * While started, it delivers a reading about every `READING_INTERVAL_MS`, even if the car is stationary.
 * Readings drive the position reports, because Android suspends JavaScript timers in the background.
 */
export interface LocationTracker {
  /** Must be called while the entry point loads: the system can launch the app only to deliver readings. */
  setListener(listener: ReadingListener): void;
  /** Starting and stopping are idempotent. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

/** Sound and vibration, which repeat until stopped. */
export interface OfferAlert {
  startAlert(): void;
  stopAlert(): void;
}

export interface DriverServices {
  locationTracker: LocationTracker;
  offerAlert: OfferAlert;
}
