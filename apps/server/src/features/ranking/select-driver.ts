import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import type { RideRequest, Vehicle } from './assignment.ts';
import type { PlanningContext } from './fleet.ts';
import { rankAssignments } from './rank-assignments.ts';

const REPEAT_OFFER_DELAY_MS = 30 * SECOND_MS;

function canRepeatOffer({ status, expiresAt }: OfferRow, now: Date): boolean {
  return status !== 'declined' && status !== 'cancelled' && addMilliseconds(expiresAt, REPEAT_OFFER_DELAY_MS) <= now;
}

/**
 * Returns the best driver who has not been offered the booking. When there is none, a driver who missed its offer, or
 * lost it through a gap in positions, gets it again after a delay. A driver who declined or cancelled it never does.
 */
export function selectDriver(
  { campus, router, now }: PlanningContext,
  request: RideRequest,
  vehicles: Vehicle[],
  previousOffers: OfferRow[],
): string | undefined {
  function findBestDriverId(excludingOffers: OfferRow[]): string | undefined {
    const excludedDriverIds = new Set(excludingOffers.map((offer) => offer.driverId));
    const candidates = vehicles.filter((vehicle) => !excludedDriverIds.has(vehicle.driverId));
    return rankAssignments(request, candidates, router, campus)[0]?.vehicle.driverId;
  }

  return (
    findBestDriverId(previousOffers) ?? findBestDriverId(previousOffers.filter((offer) => !canRepeatOffer(offer, now)))
  );
}
