import { idSchema } from '@campus-ride/domain/api/endpoint';
import { messageRequestSchema } from '@campus-ride/domain/messages/schemas';
import { z } from 'zod';
import { listReadableItems } from '../storage/list-readable-items';
import type { StoredValue } from '../storage/local-store';

const unsentMessageSchema = messageRequestSchema.extend({ bookingId: idSchema });
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;

/** The messages that the server has neither accepted nor refused, oldest first. */
export const UNSENT_MESSAGES: StoredValue<UnsentMessage[]> = {
  key: 'messages.unsent',
  schema: z.array(unsentMessageSchema),
  defaultValue: [],
  recover: (data) => listReadableItems(unsentMessageSchema, data),
};
