import { seatCountSchema } from '@campus-ride/domain/fares/schemas';
import { waypointKindSchema } from '@campus-ride/domain/rides/schemas';
import type { Href } from 'expo-router';
import { z } from 'zod';

/** The search params of `/plan`, `/pin` and `/options`. An invalid value reads as an absent one. */
export const tripParamsSchema = z.object({
  /** Keys from `useLocationKeys`. */
  pickup: z.string().optional().catch(undefined),
  dropOff: z.string().optional().catch(undefined),
  seats: z.coerce.number().pipe(seatCountSchema).optional().catch(undefined),
  rideType: z.enum(['shared', 'ownCar']).optional().catch(undefined),
  when: z.literal('later').optional().catch(undefined),
  /** The pickup time that Trip options starts with. */
  pickupAt: z.iso.datetime().optional().catch(undefined),
  /** Identifies the stored choices of Trip options, which outlast a visit to the stop chooser. */
  draftId: z.string().optional().catch(undefined),
  /** When set, the chosen trip returns to the open Trip options instead of opening another. */
  returnTo: z.literal('options').optional().catch(undefined),
  /** The end of the trip that the rider is choosing. */
  field: waypointKindSchema.optional().catch(undefined),
  /** When set, the chosen trip returns to this routine's editor instead of opening Trip options. */
  routineId: z.string().optional().catch(undefined),
  /** When set, Trip options starts with this booking's guest or invitees. */
  previousBookingId: z.string().optional().catch(undefined),
});
export type TripParams = z.infer<typeof tripParamsSchema>;

export const BOOK_AHEAD_HREF: Href = { pathname: '/plan', params: { when: 'later' } satisfies TripParams };
