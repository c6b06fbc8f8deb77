import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { broadcastResourceChange } from '../../realtime/user-messages.ts';

/** Makes open apps load the campus's stops, fares, products and hours again. */
export function broadcastCampusChange(transaction: TransactionContext): void {
  for (const resource of ['campuses', 'passes', 'serviceCalendar'] as const) {
    broadcastResourceChange(transaction, resource);
  }
}
