import { ApiError } from '@campus-ride/domain/api/api-error';
import {
  roadClosureErrorSchema,
  type QuoteRequest,
  type QuoteResponse,
} from '@campus-ride/domain/bookings/trip-schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { CoreContext } from '../../context.ts';
import { quoteTrip, type QuotedTrip } from './quote-trip.ts';

/** A trip that a road closure cuts off gets its usual prices, which the rider needs in order to choose another time. */
export async function quotePlannedTrip(
  context: CoreContext,
  owner: { campus: Campus; userId: string },
  { pickup, dropOff, scheduledFor, isRoutine }: QuoteRequest,
): Promise<QuoteResponse & QuotedTrip> {
  const pickupAt = isRoutine ? null : new Date(scheduledFor ?? context.clock.now());
  try {
    return { ...(await quoteTrip(context, owner, { pickup, dropOff, pickupAt })), roadClosureError: null };
  } catch (error) {
    const roadClosureError = error instanceof ApiError && roadClosureErrorSchema.safeParse(error.code).data;
    if (!roadClosureError) throw error;
    return { ...(await quoteTrip(context, owner, { pickup, dropOff, pickupAt: null })), roadClosureError };
  }
}
