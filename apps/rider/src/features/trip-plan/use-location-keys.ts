import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { createStopLocation, tripLocationSchema, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

const MAX_RECENT_PIN_COUNT = 20;

export const RECENT_PINS: StoredValue<{ key: string; location: TripLocation }[]> = {
  key: 'tripPlan.recentPins',
  schema: z.array(z.object({ key: z.string(), location: tripLocationSchema })),
  defaultValue: [],
};

interface LocationKeys {
  /** Writes to storage, so call it from an event handler. */
  createLocationKey: (location: TripLocation) => string;
  findLocation: (key: string | undefined) => TripLocation | null;
}

/**
 * Converts locations to and from route params. A stop's key is its id. A pin's key refers to the device's storage,
 * so it survives a reload while its label and position stay out of the URL, the browser history and proxy logs.
 */
export function useLocationKeys(): LocationKeys {
  const { stops } = useCampus();
  const { localStore } = useAppRuntime();
  const [recentPins] = useStoredValue(RECENT_PINS);

  function createLocationKey(location: TripLocation): string {
    if (location.kind === 'stop') return location.stopId;

    const key = randomUUID();
    localStore.write(RECENT_PINS, [{ key, location }, ...localStore.read(RECENT_PINS)].slice(0, MAX_RECENT_PIN_COUNT));
    return key;
  }

  function findLocation(key: string | undefined): TripLocation | null {
    const stop = stops.find(({ id }) => id === key);
    if (stop) return createStopLocation(stop);
    return recentPins.find((pin) => pin.key === key)?.location ?? null;
  }

  return { createLocationKey, findLocation };
}
