import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { getCampusMap } from '../campuses/queries.ts';
import { findBookingDriverPhoto } from '../rides/find-booking-car.ts';
import { renderCampusDrawing } from './campus-drawing.ts';
import { findTrackedBooking } from './find-tracked-booking.ts';
import { linkParamsSchema } from './link-token.ts';
import { getTrackingPage } from './tracking-page.ts';

// Per IP address. Rendering takes milliseconds of CPU, and a browser caches the result.
const MAX_DRAWING_REQUESTS_PER_MINUTE = 300;

export function registerTrackingPageRoutes(app: App, context: AppContext): void {
  app.route({
    method: 'GET',
    url: '/t/:token',
    config: { access: 'public' },
    schema: { params: linkParamsSchema },
    errorHandler: createPageErrorHandler('tracking-error'),
    handler: async ({ params }, reply) => {
      const trackedBooking = await findTrackedBooking(context, params.token);
      if (!trackedBooking) return sendPage(reply.status(404), 'tracking-expired', {});
      return sendPage(reply, 'tracking', await getTrackingPage(context, trackedBooking));
    },
  });
  app.route({
    method: 'GET',
    url: '/t/:token/driver-photo',
    config: { access: 'public' },
    schema: { params: linkParamsSchema },
    handler: async ({ params }, reply) => {
      const trackedBooking = await findTrackedBooking(context, params.token);
      const photo = trackedBooking && (await findBookingDriverPhoto(context.database, trackedBooking.booking));
      if (!photo) return reply.status(404).send();
      return reply.type('image/webp').header('cache-control', 'private, max-age=3600').send(photo.content);
    },
  });
  app.route({
    method: 'GET',
    url: '/t/campuses/:id/drawing.svg',
    config: { access: 'public', rateLimit: { max: MAX_DRAWING_REQUESTS_PER_MINUTE } },
    schema: { params: idParamsSchema },
    handler: async ({ params }, reply) => {
      const map = await getCampusMap(context.database, params.id, { hasBuildings: false });
      // Pages put the campus's version in the query, so an import changes the URL.
      return reply
        .type('image/svg+xml')
        .header('cache-control', 'private, max-age=2592000')
        .send(renderCampusDrawing(map));
    },
  });
}
