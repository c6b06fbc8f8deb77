import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import type { GpsReading } from '../device/driver-services';

/** An older or less accurate reading would move the car backwards, so it does not replace the current one. */
export function isUsableReading(next: GpsReading, current: GpsReading | null, nowMs: number): boolean {
  if (!current) return true;

  // After the device's clock is set back, every reading would look older than the current one.
  const isOutOfOrder = next.timestampMs < current.timestampMs && current.timestampMs <= nowMs;
  const isLessAccurate = isAccurateFix(current) && !isAccurateFix(next);
  return !isOutOfOrder && !isLessAccurate;
}
