import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AccessLevel } from '@campus-ride/domain/api/endpoint';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context.ts';
import { selectSosPool } from '../database/select-sos-pool.ts';
import { authenticateSession, type AuthenticatedUser } from '../features/auth/sessions.ts';
import type { App } from './fastify-app.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Reads the session on the connections that are reserved for SOS. */
    usesSosPool?: boolean;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    user: AuthenticatedUser;
  }
}

export function isPublicRequest(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.access === 'public';
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Every route requires a session token unless its `config.access` is `public`. */
export function registerAccessControl(app: App, context: AppContext): void {
  app.decorateRequest('user');

  app.addHook('onRequest', async (request) => {
    if (isPublicRequest(request)) return;
    const sessionContext = request.routeOptions.config.usesSosPool ? selectSosPool(context) : context;
    request.user = await authenticateSession(sessionContext, getBearerToken(request));

    if (request.routeOptions.config.access === 'driver' && !request.user.isActiveDriver) {
      throw new ApiError('DRIVER_NOT_REGISTERED', `user ${request.user.id} is not an active driver`);
    }
  });
}
