import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';

const removalCauseSchema = z.enum([
  'pickupCancelled',
  'tripCancelled',
  'tripCompleted',
  'positionTimeout',
  'driverStalled',
  'operatorRematch',
]);
export type RemovalCause = z.infer<typeof removalCauseSchema>;

/** A booking that left a driver's route through no action of theirs. */
export const bookingRemovalSchema = z.object({
  id: idSchema,
  cause: createOpenEnumSchema(removalCauseSchema),
  passengerName: z.string(),
  pickupName: z.string(),
});
export type BookingRemoval = z.infer<typeof bookingRemovalSchema>;

export function formatRemovalInstruction({ cause, pickupName }: Pick<BookingRemoval, 'cause' | 'pickupName'>): string {
  const skipInstruction = `Skip the pickup at ${pickupName}.`;
  switch (cause) {
    case 'pickupCancelled':
      return skipInstruction;
    case 'tripCancelled':
      return 'There’s no fare to collect. If the rider is still in your car, let them out somewhere safe.';
    case 'tripCompleted':
      return 'It counts as a drop-off, at the full fare.';
    case 'positionTimeout':
      return `${skipInstruction} Your location stopped reaching us. Check your data and GPS.`;
    case 'driverStalled':
      return `${skipInstruction} You weren’t getting closer, and another car can be there sooner.`;
    case 'operatorRematch':
      return `${skipInstruction} The operator is finding the rider another car.`;
    case 'unknown':
      return 'It’s no longer on your route.';
  }
}
