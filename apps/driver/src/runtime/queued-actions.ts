import { listReadableItems } from '@campus-ride/client/storage/list-readable-items';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { measuredPositionSchema } from '@campus-ride/domain/drivers/action-report';
import { z } from 'zod';

/** Null without a recent fix. */
const positionSchema = measuredPositionSchema.nullable().default(null);
/** Null in an action that was queued before actions were dated. */
const performedAtSchema = z.string().nullable().default(null);

const driverActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('arrive'), bookingId: z.string(), arrivedAt: z.string(), position: positionSchema }),
  z.object({
    type: z.literal('dropOff'),
    bookingId: z.string(),
    performedAt: performedAtSchema,
    position: positionSchema,
    isRequestedByRider: z.boolean().default(false),
  }),
  z.object({ type: z.literal('confirmCash'), bookingId: z.string(), cashChargeIds: z.array(z.string()) }),
  z.object({ type: z.literal('endDuty'), performedAt: performedAtSchema }),
]);
export type DriverAction = z.infer<typeof driverActionSchema>;

export function listConfirmedChargeIds(actions: DriverAction[], bookingId: string): string[] {
  const chargeIds = actions.flatMap((action) =>
    action.type === 'confirmCash' && action.bookingId === bookingId ? action.cashChargeIds : [],
  );
  return [...new Set(chargeIds)];
}

const queuedActionsSchema = z.object({
  /** Oldest first. */
  actions: z.array(driverActionSchema),
  /** True once a send has failed. The screens then show the actions as done, and no longer wait for the server. */
  isDeferred: z.boolean(),
  /** True if the last failed send got an error response, and false if it got no response. */
  hasServerError: z.boolean(),
  /** Tells the driver about the last action that the server refused. */
  refusalMessage: z.string().nullable(),
});
export type QueuedActions = z.infer<typeof queuedActionsSchema>;

function recoverQueue(data: unknown): QueuedActions {
  const storedActions = z.object({ actions: z.array(z.unknown()) }).safeParse(data).data?.actions;
  const actions = listReadableItems(driverActionSchema, storedActions);
  const isComplete = actions.length === storedActions?.length;
  return {
    actions,
    isDeferred: actions.length > 0,
    hasServerError: false,
    refusalMessage: isComplete
      ? null
      : 'An update saved on this phone couldn’t be read. Check your trips and do it again.',
  };
}

export const QUEUED_ACTIONS: StoredValue<QueuedActions> = {
  key: 'queuedActions',
  schema: queuedActionsSchema,
  defaultValue: { actions: [], isDeferred: false, hasServerError: false, refusalMessage: null },
  recover: recoverQueue,
};
