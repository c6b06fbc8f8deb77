import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { GpsReading } from '../device/driver-services';

/** After this long an inaccurate reading is used, or the position would not change until accuracy improves. */
const MAX_ACCURATE_READING_AGE_MS = MINUTE_MS;

/** An older or less accurate reading would move the car backwards, so it does not replace the current one. */
export function isUsableReading(next: GpsReading, current: GpsReading | null, nowMs: number): boolean {
  if (!current) return true;

  // After the device's clock is set back, every reading would look older than the current one.
  const isOutOfOrder = next.timestampMs < current.timestampMs && current.timestampMs <= nowMs;
  const isLessAccurate = isAccurateFix(current) && !isAccurateFix(next);
  const isCurrentStale = next.timestampMs - current.timestampMs >= MAX_ACCURATE_READING_AGE_MS;
  return !isOutOfOrder && (!isLessAccurate || isCurrentStale);
}
