import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { Unsubscribe } from '../device-types/device-services';
import type { LocalStore, StoredValue } from '../storage/local-store';

// Smaller differences are network latency, and applying them would make countdowns jitter.
const OFFSET_TOLERANCE_MS = SECOND_MS;

/** The server's time minus the device's time. */
const CLOCK_OFFSET_MS: StoredValue<number> = { key: 'clockOffsetMs', schema: z.number(), defaultValue: 0 };

export interface ServerClock {
  now(): Date;
  synchronize(serverTimeMs: number): void;
  watchOffset(listener: () => void): Unsubscribe;
}

export function createServerClock(localStore: LocalStore): ServerClock {
  return {
    now: () => new Date(Date.now() + localStore.read(CLOCK_OFFSET_MS)),
    synchronize(serverTimeMs): void {
      const offsetMs = serverTimeMs - Date.now();
      if (Math.abs(offsetMs - localStore.read(CLOCK_OFFSET_MS)) > OFFSET_TOLERANCE_MS) {
        localStore.write(CLOCK_OFFSET_MS, offsetMs);
      }
    },
    watchOffset: (listener) => localStore.watch(CLOCK_OFFSET_MS, listener),
  };
}
