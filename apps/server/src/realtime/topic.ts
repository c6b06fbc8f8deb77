import type { z } from 'zod';

/** A kind of event. Each event also has an id, such as a booking's, and subscribers listen to one id. */
export interface Topic<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export function defineTopic<Payload>(name: string, payloadSchema: z.ZodType<Payload>): Topic<Payload> {
  return { name, payloadSchema };
}
