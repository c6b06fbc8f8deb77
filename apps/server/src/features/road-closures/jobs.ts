import { idSchema } from '@campus-ride/domain/api/endpoint';
import { sql } from 'kysely';
import { z } from 'zod';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { defineJob } from '../../jobs/job-definition.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { markDriversChanged } from '../drivers/mark-driver-changed.ts';
import { rideChangedTopic } from '../rides/save-waypoints.ts';

/** Runs when a road closes or reopens, so that the apps load their routes again. */
export const refreshRoutesJob = defineJob({ name: 'refresh-routes', payloadSchema: z.object({ campusId: idSchema }) });

async function refreshRoutes(transaction: TransactionContext, campusId: string): Promise<void> {
  await lockCampus(transaction.database, campusId);
  const rides = await transaction.database
    .updateTable('rides')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('campusId', '=', campusId)
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  for (const ride of rides) transaction.publishAfterCommit(rideChangedTopic, ride.id, null);
  await markDriversChanged(transaction, sql`campus_id = ${campusId} and on_duty_since is not null`, {});
}

export const roadClosureWorkers: JobWorker[] = [
  defineWorker(refreshRoutesJob, (context, { campusId }) =>
    runInTransaction(context, (transaction) => refreshRoutes(transaction, campusId)),
  ),
];
