import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { waitForBlockedQuery } from '@campus-ride/test-support/database-locks';
import { fetchPickupTimes, TUESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { addTestClosure } from '@campus-ride/test-support/service-calendar';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { removeClosure } from '../service-calendar/closures.ts';
import { bookDueOccurrences } from './book-due-occurrences.ts';
import { deleteRoutine } from './delete-routine.ts';
import { lockRoutine } from './queries.ts';

test('deletes a routine whose ride is on another campus without a deadlock', async ({ app }) => {
  const [firstCampusId, secondCampusId] = [app.campusId, await importTestCampus(app, { slug: 'other' })].sort();
  const rider = await createTestRider(app, { campusId: firstCampusId });
  const { id: routineId } = await saveTestRoutine(app, rider, { campusId: firstCampusId });
  await app.context.database.updateTable('routines').set({ campusId: secondCampusId }).execute();

  const { deletionResults } = await runInTransaction(app.context, async ({ database }) => {
    await lockCampus(database, firstCampusId);
    const deletionResults = Promise.allSettled([deleteRoutine(app.context, { routineId, riderId: rider.id })]);
    await waitForBlockedQuery(app);
    await lockCampus(database, secondCampusId);
    return { deletionResults };
  });

  expect(await deletionResults).toMatchObject([{ status: 'fulfilled' }]);
});

test("a run books the date that a closure's concurrent removal reopens", async ({ app }) => {
  const rider = await createTestRider(app);
  const routineKey = { routineId: (await saveTestRoutine(app, rider)).id, riderId: rider.id };
  await addTestClosure(app, '2027-01-12', '2027-01-13');
  const closure = await app.context.database.selectFrom('serviceClosures').select('id').executeTakeFirstOrThrow();

  const { routineRun } = await runInTransaction(app.context, async (transaction) => {
    await removeClosure(transaction, closure.id);
    const routineRun = runInTransaction(app.context, async (runTransaction) =>
      bookDueOccurrences(runTransaction, await lockRoutine(runTransaction, routineKey)),
    );
    await waitForBlockedQuery(app);
    return { routineRun };
  });
  await routineRun;

  expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
});
