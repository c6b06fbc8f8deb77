import { listDistancesEndpoint } from '@campus-ride/domain/pins/distance-endpoints';
import {
  createPinEndpoint,
  deletePinEndpoint,
  listPinsEndpoint,
  renamePinEndpoint,
  resolveLocationEndpoint,
} from '@campus-ride/domain/pins/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';
import { createPin } from './create-pin.ts';
import { listDistances } from './list-distances.ts';
import { deletePin, listPins, renamePin } from './queries.ts';
import { resolveLocation } from './resolve-location.ts';

export function registerPinRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...listPinsEndpoint, handler: ({ user }) => listPins(database, user.id) });
  app.route({ ...createPinEndpoint, handler: ({ user, body }) => createPin(context, user.id, body) });
  app.route({
    ...renamePinEndpoint,
    handler: ({ user, params, body }) => renamePin(database, user.id, params.id, body.label),
  });
  app.route({
    ...deletePinEndpoint,
    handler: async ({ user, params }) => {
      await deletePin(database, user.id, params.id);
      return {};
    },
  });
  app.route({ ...listDistancesEndpoint, handler: ({ user, body }) => listDistances(context, user.id, body) });
  app.route({
    ...resolveLocationEndpoint,
    handler: async ({ user, body }) => {
      const campus = await getLiveCampus(database, body.campusId);
      const router = await context.routerProvider.getRouter(campus, null);
      const { location, privateLabel } = await resolveLocation(
        database,
        { campus, router, userId: user.id },
        body.location,
      );
      return { ...location, name: privateLabel ?? location.name };
    },
  });
}
