import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AccessLevel } from '@campus-ride/domain/api/endpoint';
import { campusParamsSchema } from '@campus-ride/domain/console/common';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context.ts';
import { selectSosPool } from '../database/select-sos-pool.ts';
import { authenticateSession, type AuthenticatedUser } from '../features/auth/sessions.ts';
import { assertInScope } from '../features/campuses/campus-scope.ts';
import { authenticateStaffSession, type AuthenticatedStaff } from '../features/staff/staff-sessions.ts';
import type { App } from './fastify-app.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Reads the session on the connections that are reserved for SOS. */
    usesSosPool?: boolean;
  }
  interface FastifyRequest {
    /** Not set on public routes or console routes. */
    user: AuthenticatedUser;
    /** Set only on routes whose access level is `dispatcher` or `admin`. */
    staff: AuthenticatedStaff;
  }
}

export function isPublicRequest(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.access === 'public';
}

export function isStaffRequest({ routeOptions: { config } }: FastifyRequest): boolean {
  return config.access === 'dispatcher' || config.access === 'admin';
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

async function authorizeStaff(context: AppContext, request: FastifyRequest): Promise<AuthenticatedStaff> {
  const staff = await authenticateStaffSession(context, getBearerToken(request));
  if (request.routeOptions.config.access === 'admin' && staff.role !== 'admin') {
    throw new ApiError('ADMIN_REQUIRED', `staff member ${staff.id} is not an admin`);
  }

  // The route's own validation refuses a `campusId` that does not parse.
  const { data: params } = campusParamsSchema.safeParse(request.params);
  if (params) assertInScope(staff, params.campusId, `campus ${params.campusId}`);
  return staff;
}

/** Every route requires a session token unless its `config.access` is `public`. */
export function registerAccessControl(app: App, context: AppContext): void {
  app.decorateRequest('user');
  app.decorateRequest('staff');

  app.addHook('onRequest', async (request) => {
    if (isPublicRequest(request)) return;
    const sessionContext = request.routeOptions.config.usesSosPool ? selectSosPool(context) : context;
    if (isStaffRequest(request)) {
      request.staff = await authorizeStaff(sessionContext, request);
      return;
    }

    request.user = await authenticateSession(sessionContext, getBearerToken(request));

    if (request.routeOptions.config.access === 'driver' && !request.user.isActiveDriver) {
      throw new ApiError('DRIVER_NOT_REGISTERED', `user ${request.user.id} is not an active driver`);
    }
  });
}
