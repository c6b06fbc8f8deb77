import { ApiError } from '@campus-ride/domain/api/api-error';
import {
  confirmFareCashEndpoint,
  getBookingDetailsEndpoint,
  listCampusBookingsEndpoint,
  refundFareEndpoint,
  reverseFareDebitEndpoint,
} from '@campus-ride/domain/console/bookings';
import type { AppContext } from '../context.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { confirmFareCash, refundFare, reverseFareDebit } from '../features/booking-management/correct-fare.ts';
import { listCampusBookings } from '../features/support/booking-summaries.ts';
import { getBookingDetails } from '../features/support/get-booking-details.ts';
import { getBookingRecord } from '../features/support/get-booking-record.ts';
import type { App } from '../http/fastify-app.ts';
import { runBookingAction } from './run-booking-action.ts';
import { runChangeOnce } from './run-change-once.ts';

export function registerBookingRecordRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({
    ...listCampusBookingsEndpoint,
    handler: ({ params, query }) => listCampusBookings(database, params.campusId, query),
  });
  app.route({
    ...getBookingDetailsEndpoint,
    handler: async ({ staff, params: { id } }) => {
      const record = await getBookingRecord(database, id, staff);
      await recordAuditView(context, staff, { type: 'booking', id }, record.booking.campusId);
      return getBookingDetails(database, record);
    },
  });
  app.route({
    ...refundFareEndpoint,
    handler: (request) =>
      runBookingAction(context, request, async (transaction, refundRequest) => {
        const { refunds } = await refundFare(transaction, refundRequest);
        if (refunds.length === 0) {
          throw new ApiError('NOTHING_TO_CORRECT', `payer ${refundRequest.payerId} has paid nothing`);
        }
      }),
  });
  app.route({
    ...confirmFareCashEndpoint,
    handler: (request) =>
      runChangeOnce(context, request, (transaction, operatorRequest) =>
        confirmFareCash(transaction, { ...operatorRequest, bookingId: request.params.id }),
      ),
  });
  app.route({
    ...reverseFareDebitEndpoint,
    handler: (request) =>
      runChangeOnce(context, request, (transaction, operatorRequest) =>
        reverseFareDebit(transaction, { ...request.body, ...operatorRequest, bookingId: request.params.id }),
      ),
  });
}
