import type { Audience } from '@campus-ride/domain/announcements/schemas';
import { serviceHoursRulesSchema } from '@campus-ride/domain/service-calendar/parse-service-hours';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { addAnnouncement } from '@campus-ride/server/features/announcements/announcements';
import { addClosure } from '@campus-ride/server/features/service-calendar/closures';
import { setPickupCapacity, setServiceHours } from '@campus-ride/server/features/service-calendar/service-settings';
import { createTestBooking } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestRider } from './users.ts';

const CLOSURE_MESSAGE = 'No rides during graduation.';
export const ANNOUNCEMENT_MESSAGE = 'The main gate is shut until noon. Allow 10 extra minutes.';

export function setTestServiceHours(app: TestApp, ...rules: string[]) {
  const serviceHours = serviceHoursRulesSchema.parse(rules);
  return runInTransaction(app.context, (transaction) => setServiceHours(transaction, app.campusId, serviceHours));
}

export function setTestCapacity(app: TestApp, pickupCount: number) {
  return setPickupCapacity(app.context.database, app.campusId, pickupCount);
}

/** Sets the capacity to one pickup, and has a new rider book each of `timestamps`. */
export async function fillTestSlots(app: TestApp, ...timestamps: string[]) {
  await setTestCapacity(app, 1);
  const rider = await createTestRider(app);
  for (const scheduledFor of timestamps) await createTestBooking(app, rider, { scheduledFor });
}

export function addTestClosure(app: TestApp, startsAt: string, endsAt: string) {
  const closure = { campusId: app.campusId, startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
  return runInTransaction(app.context, (transaction) =>
    addClosure(transaction, { ...closure, message: CLOSURE_MESSAGE }),
  );
}

/** It ends at noon on the day when the test clock starts. */
export function addTestAnnouncement(app: TestApp, options: { audience?: Audience; isPushed?: boolean } = {}) {
  return runInTransaction(app.context, (transaction) =>
    addAnnouncement(transaction, {
      campusId: app.campusId,
      audience: 'everyone',
      message: ANNOUNCEMENT_MESSAGE,
      endsAt: new Date('2027-01-11T12:00Z'),
      isPushed: false,
      ...options,
    }),
  );
}
