import { ApiError } from '@campus-ride/domain/api/api-error';
import {
  APP_VERSION_HEADER,
  appVersionSchema,
  isVersionBelow,
  REQUIRED_APP_VERSION_HEADER,
} from '@campus-ride/domain/api/app-version';
import { listUpcomingBookingsEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { getCampusEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { getDriverStateEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { getProfileEndpoint, updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { listSosEventsEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { FastifyRequest } from 'fastify';
import type { AppConfig } from '../context.ts';
import type { App } from './fastify-app.ts';

/** These provide the trusted contact, the stop names and the ride that an app puts in an SOS. */
const SOS_SUPPORT_ENDPOINTS = [
  getProfileEndpoint,
  updateProfileEndpoint,
  getCampusEndpoint,
  listUpcomingBookingsEndpoint,
  getDriverStateEndpoint,
];

function isNeededForSos({ method, routeOptions: { url } }: FastifyRequest): boolean {
  if (url?.startsWith(listSosEventsEndpoint.url)) return true;
  return SOS_SUPPORT_ENDPOINTS.some((endpoint) => endpoint.method === method && endpoint.url === url);
}

/** Pages and gateways send no version. A malformed version counts as outdated. */
function isOutdatedApp(request: FastifyRequest, minVersion: string): boolean {
  const header = request.headers[APP_VERSION_HEADER];
  if (header === undefined) return false;
  const { data: version } = appVersionSchema.safeParse(header);
  return version === undefined || isVersionBelow(version, minVersion);
}

/** Also covers unknown routes, because NOT_FOUND for a removed one would make an old app discard its queued action. */
export function registerAppVersionCheck(app: App, config: AppConfig): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!isOutdatedApp(request, config.minAppVersion)) return done();

    reply.header(REQUIRED_APP_VERSION_HEADER, config.minAppVersion);
    if (isNeededForSos(request)) return done();
    return done(new ApiError('APP_UPDATE_REQUIRED', `${APP_VERSION_HEADER} must be ${config.minAppVersion} or later`));
  });
}
