import { MOVING_REPORT_INTERVAL_MS, type GpsFix } from '@campus-ride/domain/drivers/schemas';
import type { NotificationText } from '@campus-ride/domain/notifications/schemas';

/** Must divide the report interval, because a report is sent only when a reading arrives. */
export const READING_INTERVAL_MS = MOVING_REPORT_INTERVAL_MS / 2;

export interface GpsReading extends Omit<GpsFix, 'recordedAt'> {
  /** Comparable only with other readings: Android may take it from the satellites, not from the device's clock. */
  timestampMs: number;
}

export type ReadingListener = (readings: GpsReading[]) => Promise<void>;

/**
 * While started, it delivers a reading about every `READING_INTERVAL_MS`, even if the car is stationary.
 * Readings drive the position reports, because Android suspends JavaScript timers in the background.
 */
export interface LocationTracker {
  /** Must be called while the entry point loads: iOS can launch the app only to deliver readings. */
  setListener(listener: ReadingListener): void;
  /** Resolves to false if location is turned off for the whole device. Starting and stopping are idempotent. */
  startUpdates(): Promise<boolean>;
  stopUpdates(): Promise<void>;
}

/** Sound and vibration, which last until stopped, or as long as an offer at most. */
export interface OfferAlert {
  startAlert(text: NotificationText): void;
  /** Also dismisses the offer's push. */
  stopAlert(): void;
}

export interface DriverServices {
  locationTracker: LocationTracker;
  offerAlert: OfferAlert;
}
