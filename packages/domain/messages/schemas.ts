import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createTextSchema } from '../text/text-schema.ts';

export const MAX_MESSAGE_LENGTH = 160;
export const MAX_PICKUP_NOTE_LENGTH = 80;
export const MESSAGE_RETENTION_DAYS = 30;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH);
export const pickupNoteSchema = createTextSchema(MAX_PICKUP_NOTE_LENGTH);

export const messageRequestSchema = z.object({
  id: idSchema,
  text: messageTextSchema,
  /** On the server's clock. A message that waited for a connection is older than its request. */
  writtenAt: timestampSchema,
  /** A rider names the booking's ride, so that a delayed message never reaches a replacement driver. */
  rideId: idSchema.nullable(),
});
export type MessageRequest = z.infer<typeof messageRequestSchema>;

/** A message as one participant sees it. */
export const messageSchema = z.object({
  id: idSchema,
  isOwn: z.boolean(),
  /** A first name. */
  senderName: z.string(),
  text: z.string(),
  writtenAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;
