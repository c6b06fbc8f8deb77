import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { Unsubscribe } from '../device-types/device-services';
import type { LocalStore, StoredValue } from '../storage/local-store';

// Applying a smaller correction would make countdowns jitter.
const OFFSET_TOLERANCE_MS = SECOND_MS;

/** The server's time minus the device's time. */
export const CLOCK_OFFSET_MS: StoredValue<number> = { key: 'clockOffsetMs', schema: z.number(), defaultValue: 0 };

export interface ServerClock {
  now(): Date;
  /** The server read `serverTimeMs` from its clock at some moment during the last `roundTripMs`. */
  synchronize(serverTimeMs: number, roundTripMs?: number): void;
  watchOffset(listener: () => void): Unsubscribe;
}

export function createServerClock(localStore: LocalStore): ServerClock {
  return {
    now: () => new Date(Date.now() + localStore.read(CLOCK_OFFSET_MS)),
    synchronize(serverTimeMs, roundTripMs = 0): void {
      const measuredOffsetMs = serverTimeMs - Date.now();
      const storedOffsetMs = localStore.read(CLOCK_OFFSET_MS);
      const isBehind = storedOffsetMs < measuredOffsetMs - OFFSET_TOLERANCE_MS;
      const isAhead = storedOffsetMs > measuredOffsetMs + roundTripMs + OFFSET_TOLERANCE_MS;
      if (isBehind || isAhead) localStore.write(CLOCK_OFFSET_MS, measuredOffsetMs);
    },
    watchOffset: (listener) => localStore.watch(CLOCK_OFFSET_MS, listener),
  };
}
