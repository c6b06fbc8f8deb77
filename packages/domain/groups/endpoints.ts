import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { paymentChoiceSchema, pesewasSchema } from '../fares/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { groupInviteSchema, groupSchema, inviteeSchema } from './schemas.ts';

/** Finds the account with `phone` on the caller's campus. Fails with INVITEE_NOT_FOUND or RATE_LIMITED. */
export const lookUpInviteeEndpoint = {
  method: 'POST',
  url: '/api/invitees/look-up',
  schema: { body: z.object({ phone: phoneSchema }), response: { 200: inviteeSchema } },
} as const satisfies Endpoint;

export const getGroupEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id/group',
  schema: { params: idParamsSchema, response: { 200: groupSchema } },
} as const satisfies Endpoint;

/** The organiser stops waiting: the seats of unanswered invites and late members are dropped, and the fare is re-quoted. */
export const dropAwaitedMembersEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/group/drop-awaited-members',
  schema: { params: idParamsSchema, response: { 200: groupSchema } },
} as const satisfies Endpoint;

/** Fails with FARE_CHANGED if the organiser's share is no longer `expectedSharePesewas`. */
export const confirmGroupRequoteEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/group/confirm',
  schema: {
    params: idParamsSchema,
    body: z.object({ expectedSharePesewas: pesewasSchema }),
    response: { 200: groupSchema },
  },
} as const satisfies Endpoint;

/** The caller's unanswered invites with the earliest deadlines. */
export const listGroupInvitesEndpoint = {
  method: 'GET',
  url: '/api/group-invites',
  schema: { response: { 200: z.array(groupInviteSchema) } },
} as const satisfies Endpoint;

export const getGroupInviteEndpoint = {
  method: 'GET',
  url: '/api/group-invites/:id',
  schema: { params: idParamsSchema, response: { 200: groupInviteSchema } },
} as const satisfies Endpoint;

/** The caller's invite to a booking, which they can read after leaving the group. */
export const getBookingInviteEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id/invite',
  schema: { params: idParamsSchema, response: { 200: groupInviteSchema } },
} as const satisfies Endpoint;

export const acceptGroupInviteEndpoint = {
  method: 'POST',
  url: '/api/group-invites/:id/accept',
  schema: { params: idParamsSchema, body: paymentChoiceSchema, response: { 200: groupInviteSchema } },
} as const satisfies Endpoint;

/** Declines a pending invite, or withdraws from an accepted one. Fails with GROUP_ALREADY_DISPATCHED. */
export const declineGroupInviteEndpoint = {
  method: 'POST',
  url: '/api/group-invites/:id/decline',
  schema: { params: idParamsSchema, response: { 200: groupInviteSchema } },
} as const satisfies Endpoint;
