import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { OfferRow } from '../../database/tables/dispatch.ts';

const REPEAT_OFFER_DELAY_MS = 30 * SECOND_MS;

/**
 * Returns the best driver who has not been offered the booking. When there is none, a driver whose offer lapsed gets
 * it again after a delay. A driver who declined it, or accepted and then lost it, never does.
 */
export function chooseDriver(rankedDriverIds: string[], previousOffers: OfferRow[], now: Date): string | undefined {
  const offersByDriverId = Map.groupBy(previousOffers, (offer) => offer.driverId);
  const canRepeatOffer = ({ status, expiresAt }: OfferRow): boolean =>
    (status === 'expired' || status === 'withdrawn') && addMilliseconds(expiresAt, REPEAT_OFFER_DELAY_MS) <= now;

  return (
    rankedDriverIds.find((driverId) => !offersByDriverId.has(driverId)) ??
    rankedDriverIds.find((driverId) => offersByDriverId.get(driverId)?.every(canRepeatOffer))
  );
}
