import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { callEndReasonSchema, callSchema } from './schemas.ts';

// A signal reaches another server process in a NOTIFY payload, which holds at most 7,999 bytes.
const MAX_SIGNAL_JSON_LENGTH = 7000;

const asciiTextSchema = z
  .string()
  .max(MAX_SIGNAL_JSON_LENGTH, { abort: true })
  .regex(/^[ -~\r\n]*$/);

const callSignalSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['offer', 'answer']), sdp: asciiTextSchema }),
    z.object({
      type: z.literal('candidate'),
      candidate: asciiTextSchema,
      sdpMid: asciiTextSchema.nullable(),
      sdpMLineIndex: z.int32().nonnegative().nullable(),
    }),
  ])
  .refine(
    (signal) => JSON.stringify(signal).length <= MAX_SIGNAL_JSON_LENGTH,
    `signal must serialize to at most ${MAX_SIGNAL_JSON_LENGTH} characters`,
  );
export type CallSignal = z.infer<typeof callSignalSchema>;

const callSignalMessageSchema = z.object({ type: z.literal('callSignal'), callId: idSchema, signal: callSignalSchema });

export const callClientMessageSchema = z.discriminatedUnion('type', [
  callSignalMessageSchema,
  z.object({ type: z.literal('callKeepAlive'), callId: idSchema }),
]);
export type CallClientMessage = z.infer<typeof callClientMessageSchema>;

export const callServerMessageSchema = z.discriminatedUnion('type', [
  callSignalMessageSchema,
  z.object({ type: z.literal('callIncoming'), call: callSchema }),
  z.object({ type: z.literal('callAnswered'), callId: idSchema }),
  z.object({ type: z.literal('callEnded'), callId: idSchema, reason: callEndReasonSchema.catch('hungUp') }),
]);
export type CallServerMessage = z.infer<typeof callServerMessageSchema>;
