import { MAX_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { getServiceCalendarEndpoint, listFullSlotsEndpoint } from '@campus-ride/domain/service-calendar/endpoints';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getServiceCalendar } from '../calendar-records/get-service-calendar.ts';
import { listFullSlots } from '../calendar-records/pickup-capacity.ts';

export function registerServiceCalendarRoutes(app: App, { database, clock }: AppContext): void {
  app.route({
    ...getServiceCalendarEndpoint,
    handler: ({ params }) => getServiceCalendar(database, params.id, clock.now()),
  });
  app.route({
    ...listFullSlotsEndpoint,
    handler: ({ params }) => {
      const now = clock.now();
      return listFullSlots(database, params.id, { from: now, to: addMilliseconds(now, MAX_LEAD_TIME_MS) });
    },
  });
}
