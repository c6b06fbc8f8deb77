import {
  MAX_MISSED_OFFER_COUNT,
  MISSED_OFFERS_MESSAGE,
  OFFER_TIMEOUT_MS,
} from '@campus-ride/domain/dispatch/driver-state';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { getDriver } from '../drivers/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { findActiveRide } from '../rides/queries.ts';
import { closeOffer } from './offers.ts';

/** The search deadline can shorten an offer to a moment. */
function hadFullTimeout({ createdAt, expiresAt }: OfferRow): boolean {
  return createdAt !== null && addMilliseconds(createdAt, OFFER_TIMEOUT_MS) <= expiresAt;
}

async function recordMissedOffer(transaction: TransactionContext, driverId: string): Promise<void> {
  const missedOfferCount = (await getDriver(transaction.database, driverId)).missedOfferCount + 1;
  if (missedOfferCount < MAX_MISSED_OFFER_COUNT) return markDriverChanged(transaction, driverId, { missedOfferCount });

  await markDriverChanged(transaction, driverId, { missedOfferCount, onDutySince: null, suggestedStopId: null });
  await notifyUser(transaction, driverId, {
    kind: 'offDuty',
    title: 'We’ve set you off duty',
    body: MISSED_OFFERS_MESSAGE,
    target: { type: 'drive' },
  });
}

/**
 * Ends the duty of an idle driver who keeps missing offers. The caller holds the campus lock, so no booking can be
 * assigned to the driver meanwhile.
 */
export async function expireOffer(transaction: TransactionContext, offer: OfferRow): Promise<void> {
  await closeOffer(transaction, offer, 'expired');
  const isIdle = !(await findActiveRide(transaction.database, offer.driverId));
  if (isIdle && hadFullTimeout(offer)) await recordMissedOffer(transaction, offer.driverId);
}
