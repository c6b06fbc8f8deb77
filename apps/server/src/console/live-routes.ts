import {
  cancelAnyBookingEndpoint,
  completeTripEndpoint,
  listCandidateDriversEndpoint,
  offerBookingEndpoint,
  rematchBookingEndpoint,
  startTripEndpoint,
} from '@campus-ride/domain/console/bookings';
import { getLiveStateEndpoint, getOpeningTimesEndpoint } from '@campus-ride/domain/console/live';
import type { AppContext } from '../context.ts';
import { offerBookingToDriver, rematchBooking, startTrip } from '../features/booking-management/dispatch-booking.ts';
import { cancelAnyBooking, completeTrip } from '../features/booking-management/end-booking.ts';
import { getServiceCalendar } from '../features/calendar-records/get-service-calendar.ts';
import { getLiveState } from '../features/live/get-live-state.ts';
import { listCandidateDrivers } from '../features/live/list-candidate-drivers.ts';
import type { App } from '../http/fastify-app.ts';
import { runBookingAction } from './run-booking-action.ts';

export function registerLiveRoutes(app: App, context: AppContext): void {
  app.route({ ...getLiveStateEndpoint, handler: ({ params }) => getLiveState(context, params.campusId) });
  app.route({
    ...getOpeningTimesEndpoint,
    handler: ({ params }) => getServiceCalendar(context.database, params.campusId, context.clock.now()),
  });
  app.route({
    ...listCandidateDriversEndpoint,
    handler: ({ staff, params }) => listCandidateDrivers(context, params.id, staff),
  });
  app.route({
    ...offerBookingEndpoint,
    handler: (request) => runBookingAction(context, request, offerBookingToDriver),
  });
  app.route({ ...rematchBookingEndpoint, handler: (request) => runBookingAction(context, request, rematchBooking) });
  app.route({ ...startTripEndpoint, handler: (request) => runBookingAction(context, request, startTrip) });
  app.route({ ...completeTripEndpoint, handler: (request) => runBookingAction(context, request, completeTrip) });
  app.route({
    ...cancelAnyBookingEndpoint,
    handler: (request) => runBookingAction(context, request, cancelAnyBooking),
  });
}
