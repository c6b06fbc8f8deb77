import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import type { CashCollection, DriverWaypoint, Offer } from '@campus-ride/domain/dispatch/driver-state';
import { useCashCollections } from '../cash/use-cash-collections';
import { useDriverState } from '../driver-state/use-driver-state';
import { getWaypointKey } from '../waypoints/waypoint-labels';

/** The one thing that the driver should do next. */
export type DriveStep =
  | { kind: 'offer'; offer: Offer }
  | { kind: 'cash'; collection: CashCollection }
  | { kind: 'waypoint'; waypoint: DriverWaypoint }
  | { kind: 'idle' }
  | { kind: 'otherDevice' }
  | { kind: 'offDuty' };

/** Changes whenever the step's controls start to act on something else. */
export function getStepKey(step: DriveStep): string {
  if (step.kind === 'offer') return step.offer.id;
  if (step.kind === 'cash') return step.collection.cashChargeIds.join();
  return step.kind === 'waypoint' ? getWaypointKey(step.waypoint) : step.kind;
}

export function useDriveStep(): DriveStep {
  const { offer, waypoints, isOnDuty, isOnAnotherDevice } = useDriverState();
  const [collection] = useCashCollections().dueCollections;
  const [waypoint] = waypoints;
  // Without a signal, no message withdraws an expired offer.
  const isOfferOpen = useSecondsUntil(offer?.expiresAt ?? null) > 0;

  if (isOnAnotherDevice) return { kind: 'otherDevice' };
  if (offer && isOfferOpen) return { kind: 'offer', offer };
  if (collection) return { kind: 'cash', collection };
  if (waypoint) return { kind: 'waypoint', waypoint };
  return { kind: isOnDuty ? 'idle' : 'offDuty' };
}
