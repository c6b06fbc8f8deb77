import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '@campus-ride/server/database/run-in-transaction';
import type { IncidentRow } from '@campus-ride/server/database/tables/incidents';
import type { AuditActor } from '@campus-ride/server/features/audit-log/record-audit-entry';
import { refundFare } from '@campus-ride/server/features/booking-management/correct-fare';
import { openIncident } from '@campus-ride/server/features/incident-records/open-incident';
import { handleIncident } from '@campus-ride/server/features/incidents/handle-incident';
import type { PastRide } from './generate-past-rides.ts';

const RIDES_PER_INCIDENT = 20;
const RESPONSE_TIME_MS = 4 * MINUTE_MS;

interface PastIncident extends Pick<IncidentRow, 'kind' | 'summary'> {
  /** An incident without one stays open. */
  resolution?: string;
  isRefunded?: true;
}

/** Newest first. None that is urgent stays open, because the console would sound its alarm at every start. */
const PAST_INCIDENTS: PastIncident[] = [
  { kind: 'problemReport', summary: 'Lost item: I left a blue umbrella on the back seat.' },
  { kind: 'problemReport', summary: 'Fare: The driver had no change for GH₵20.' },
  {
    kind: 'safetyReport',
    summary: 'Safety: The driver was on the phone for most of the trip.',
    resolution: 'We’ve spoken to the driver and refunded your fare.',
    isRefunded: true,
  },
  {
    kind: 'problemReport',
    summary: 'Lost item: My student ID fell out in the car.',
    resolution: 'The driver found it. You can collect it from our office.',
  },
  {
    kind: 'problemReport',
    summary: 'Driver: The car came so late that I missed a quiz.',
    resolution: 'We’re sorry. Your fare is back in your wallet.',
    isRefunded: true,
  },
];

async function seedIncident(
  transaction: TransactionContext,
  { resolution, isRefunded, ...incident }: PastIncident,
  report: { campusId: string; bookingId: string; reporterId: string },
  actor: AuditActor,
): Promise<void> {
  const incidentId = await openIncident(transaction, { ...incident, ...report, sourceId: randomUUID() });
  if (!resolution) return;

  const responseTransaction = { ...transaction, now: addMilliseconds(transaction.now, RESPONSE_TIME_MS) };
  const action = { incidentId, staffName: actor.name };
  await handleIncident(responseTransaction, { ...action, type: 'acknowledge' }, actor);
  if (isRefunded) {
    await refundFare(responseTransaction, {
      id: randomUUID(),
      bookingId: report.bookingId,
      borneBy: 'operator',
      reason: 'Complaint upheld',
      actor,
    });
  }
  await handleIncident(responseTransaction, { ...action, type: 'resolve', message: resolution }, actor);
}

export async function seedPastIncidents(
  transaction: TransactionContext,
  campusId: string,
  completedRides: PastRide[],
  actor: AuditActor,
): Promise<void> {
  for (const [index, incident] of [...PAST_INCIDENTS.entries()].reverse()) {
    const ride = completedRides.at(-1 - index * RIDES_PER_INCIDENT);
    const booking = ride?.bookings[0];
    if (!booking) throw new RangeError(`${completedRides.length} completedRides are too few for the incidents`);

    const report = { campusId, bookingId: booking.id, reporterId: booking.riderId };
    await seedIncident({ ...transaction, now: ride.endedAt }, incident, report, actor);
  }
}
