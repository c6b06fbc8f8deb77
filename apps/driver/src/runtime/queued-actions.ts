import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { z } from 'zod';

const driverActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('arrive'), bookingId: z.string(), arrivedAt: z.string() }),
  z.object({ type: z.literal('dropOff'), bookingId: z.string() }),
  z.object({ type: z.literal('confirmCash'), bookingId: z.string(), amountPesewas: z.int() }),
  z.object({ type: z.literal('endDuty') }),
]);
export type DriverAction = z.infer<typeof driverActionSchema>;

const queuedActionsSchema = z.object({
  /** Oldest first. */
  actions: z.array(driverActionSchema),
  /** True once a send has failed. The screens then show the actions as done, and no longer wait for the server. */
  isDeferred: z.boolean(),
  /** Tells the driver about the last action that the server refused. */
  refusalMessage: z.string().nullable(),
});
export type QueuedActions = z.infer<typeof queuedActionsSchema>;

export const QUEUED_ACTIONS: StoredValue<QueuedActions> = {
  key: 'queuedActions',
  schema: queuedActionsSchema,
  defaultValue: { actions: [], isDeferred: false, refusalMessage: null },
};
