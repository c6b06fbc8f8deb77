import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { z } from 'zod';

// pg-boss emits worker errors as plain objects.
const plainErrorSchema = z.object({ message: z.string(), stack: z.string().optional() });

/** Logs the route pattern, since a URL can hold a tracking or payment token. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits all other properties: pg's `detail` and nodemailer's `rejected` hold personal data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error, ...plainErrorSchema.safeParse(error).data };
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type: error.name, message: error.message, stack: error.stack, cause };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
