import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { routineRequestSchema, type Routine, type RoutineRequest } from '@campus-ride/domain/routines/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';
import type { TripParams } from '../trip-plan/trip-params';
import { useLocationKeys } from '../trip-plan/use-location-keys';
import { usePlannedTrip } from '../trip-plan/use-planned-trip';
import { NEW_ROUTINE_ID } from './routine-routes';

export type RoutineTrip = Pick<Routine, 'campusId' | 'pickup' | 'dropOff'>;
export type RoutineSettings = Omit<RoutineRequest, keyof RoutineTrip>;

const DEFAULT_SETTINGS = { time: '07:30', weekdays: [1, 2, 3, 4, 5], endDate: null, seatCount: 1, isShared: true };

export interface RoutineDraft {
  /** Null until the rider has chosen both ends. */
  trip: RoutineTrip | null;
  openStopChooser: () => void;
  settings: RoutineSettings;
  updateSettings: (changes: Partial<RoutineSettings>) => void;
  hasChanges: boolean;
}

/** The editor's state. The stop chooser returns a changed trip in the route's params. */
export function useRoutineDraft(routine: Routine | null): RoutineDraft {
  const campusId = useCampus().id;
  const { pickup, dropOff } = usePlannedTrip();
  const { createLocationKey } = useLocationKeys();
  const [paymentChoice] = useStoredValue(STORED_PAYMENT_CHOICE);
  const [changedSettings, setChangedSettings] = useState<Partial<RoutineSettings>>({});

  const changedTrip = pickup && dropOff && { campusId, pickup, dropOff };
  const savedTrip = routine && { campusId: routine.campusId, pickup: routine.pickup, dropOff: routine.dropOff };
  const trip = changedTrip ?? savedTrip;
  // Parsing drops the routine's dates, which a save would otherwise upload.
  const savedSettings = routine && routineRequestSchema.parse(routine);

  function openStopChooser(): void {
    const locationParams = trip && { pickup: createLocationKey(trip.pickup), dropOff: createLocationKey(trip.dropOff) };
    router.navigate({
      pathname: '/plan',
      params: { routineId: routine?.id ?? NEW_ROUTINE_ID, ...locationParams } satisfies TripParams,
    });
  }

  return {
    trip,
    openStopChooser,
    settings: { ...DEFAULT_SETTINGS, ...paymentChoice, ...savedSettings, ...changedSettings },
    updateSettings: (changes) => setChangedSettings((previous) => ({ ...previous, ...changes })),
    hasChanges: changedTrip !== null || Object.keys(changedSettings).length > 0,
  };
}
