import type { CoreContext } from '../context.ts';
import type { TransactionContext } from '../database/run-in-transaction.ts';
import type { BookingActionRequest } from '../features/booking-management/record-booking-action.ts';
import type { AuthenticatedStaff } from '../features/staff/staff-sessions.ts';
import { runChange } from './run-change.ts';

/** Runs `operation` on the booking that the request's `id` parameter names. */
export function runBookingAction<Body>(
  context: CoreContext,
  { staff, params, body }: { staff: AuthenticatedStaff; params: { id: string }; body: Body },
  operation: (transaction: TransactionContext, request: NoInfer<Body> & BookingActionRequest) => Promise<unknown>,
): ReturnType<typeof runChange> {
  return runChange(context, (transaction) => operation(transaction, { ...body, bookingId: params.id, actor: staff }));
}
