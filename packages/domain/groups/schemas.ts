import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createOpenEnumSchema } from '../api/open-enum.ts';
import { tripSchema } from '../bookings/trip-schemas.ts';
import { tariffSchema } from '../fares/schemas.ts';

/** `name` is the first name and last initial, since any account can look up a phone number. */
export const inviteeSchema = z.object({ id: idSchema, name: z.string() });
export type Invitee = z.infer<typeof inviteeSchema>;

const inviteStatusSchema = z.enum([
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  /** Unanswered at the deadline. */
  'expired',
  /** The member was still on an earlier ride when the group stopped waiting. */
  'missed',
  /** The booking ended while the invite was unanswered. */
  'cancelled',
  'paid',
]);
export type InviteStatus = z.infer<typeof inviteStatusSchema>;

const groupRiderSchema = z.object({
  name: z.string(),
  isViewer: z.boolean(),
  /** Dispatch is waiting for this rider's earlier ride to end. */
  isLate: z.boolean(),
});

const groupMemberSchema = groupRiderSchema.extend({
  inviteId: idSchema,
  /** Null unless the viewer is the organiser, who needs it to invite the member again. */
  inviteeId: idSchema.nullable(),
  status: createOpenEnumSchema(inviteStatusSchema),
  /** Null once the member's seat is dropped. */
  sharePesewas: z.int().nullable(),
});

export const groupSchema = z.object({
  bookingId: idSchema,
  farePesewas: z.int(),
  organiser: groupRiderSchema.extend({ sharePesewas: z.int() }),
  members: z.array(groupMemberSchema),
  inviteDeadlineAt: timestampSchema,
  /** Set while a dropped seat awaits the organiser's confirmation. At `deadlineAt` the booking is cancelled. */
  requote: z.object({ previousSharePesewas: z.int(), deadlineAt: timestampSchema }).nullable(),
});
export type Group = z.infer<typeof groupSchema>;

/** An invite as its invitee sees it. */
export const groupInviteSchema = z.object({
  id: idSchema,
  status: createOpenEnumSchema(inviteStatusSchema),
  ...tripSchema.shape,
  routePolyline: z.string(),
  tariff: tariffSchema,
  scheduledFor: timestampSchema.nullable(),
  sharePesewas: z.int(),
  /** The most that `sharePesewas` can become if other members drop out. */
  maxSharePesewas: z.int(),
  group: groupSchema,
});
export type GroupInvite = z.infer<typeof groupInviteSchema>;
