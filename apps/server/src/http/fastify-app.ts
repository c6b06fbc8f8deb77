import { randomBytes } from 'node:crypto';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { REQUIRED_APP_VERSION_HEADER } from '@campus-ride/domain/api/app-version';
import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { AppContext } from '../context.ts';
import { handleError, handleInvalidUrl, handleUnknownRoute } from './handle-error.ts';
import { RequestLogController } from './request-log-controller.ts';

const MAX_BODY_BYTES = 32 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 7 * 1024;
// Every response carries the id, which only has to identify the request in the log.
const REQUEST_ID_BYTES = 6;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export async function createFastifyApp({ config, clock, logger }: AppContext): Promise<App> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomBytes(REQUEST_ID_BYTES).toString('hex'),
    frameworkErrors: handleInvalidUrl,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    // Fastify's own 503 body is not an API error. Requests that arrive during shutdown are served instead.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'x-request-id': request.id,
      'cache-control': 'no-store',
      [SERVER_TIME_HEADER]: clock.now().getTime(),
    });
    done();
  });

  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, REQUIRED_APP_VERSION_HEADER],
    });
  }
  return app;
}
