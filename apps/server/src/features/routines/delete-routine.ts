import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { applyBookedRideAction, lockUndispatchedBookings } from './booked-rides.ts';
import { lockRoutine, lockRoutineCampuses, type RoutineKey } from './queries.ts';

export function deleteRoutine(context: CoreContext, routineKey: RoutineKey): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const routine = await lockRoutine(transaction, routineKey);
    // The foreign key's `on delete set null` locks the routine's bookings.
    await lockRoutineCampuses(transaction, routine);
    await applyBookedRideAction(transaction, await lockUndispatchedBookings(transaction, routine.id), 'cancel');
    await transaction.database.deleteFrom('routines').where('id', '=', routine.id).execute();
    publishResourceChange(transaction, routine.riderId, 'routines');
  });
}
