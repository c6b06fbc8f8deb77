import { playHaptic, type HapticEffect } from '@campus-ride/ui/feedback/haptics';
import { useEffect, useRef } from 'react';
import type { BookingPhase } from '../bookings/booking-phase';

const PHASE_EFFECTS: Partial<Record<BookingPhase, HapticEffect>> = {
  driverEnRoute: 'success',
  driverArrived: 'success',
  completed: 'success',
  noDriver: 'warning',
};

/** Plays on a change of `phase`, never for the phase in which the screen opened. */
export function usePhaseHaptics(phase: BookingPhase): void {
  const previousPhaseRef = useRef(phase);

  useEffect(() => {
    const effect = PHASE_EFFECTS[phase];
    if (effect && phase !== previousPhaseRef.current) playHaptic(effect);
    previousPhaseRef.current = phase;
  }, [phase]);
}
