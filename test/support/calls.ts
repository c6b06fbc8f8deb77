import type { TestApp } from './create-test-app.ts';
import { createMatchedRide } from './ride-fixtures.ts';
import { answerTestCall, startTestCall } from './safety.ts';

export async function createRingingCall(app: TestApp) {
  const ride = await createMatchedRide(app);
  return { ...ride, call: await startTestCall(ride.rider, ride.booking) };
}

export async function createActiveCall(app: TestApp) {
  const ringingCall = await createRingingCall(app);
  await answerTestCall(ringingCall.driver, ringingCall.call);
  return ringingCall;
}
