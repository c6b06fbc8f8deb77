import { act } from '@testing-library/react-native';
import { pauseAppClock, resumeAppClock } from './app-clock';

const pendingRoundTrips = new Set<Promise<unknown>>();
let activityCount = 0;

export function recordAppActivity() {
  activityCount += 1;
}

/** `roundTrip` is a request or a socket handshake that the test server will answer. */
export function trackRoundTrip<Result>(roundTrip: Promise<Result>) {
  pendingRoundTrips.add(roundTrip);
  return roundTrip.finally(() => {
    pendingRoundTrips.delete(roundTrip);
    recordAppActivity();
  });
}

/**
 * Resolves once the app has no round trip pending and has stopped rendering. Its clock is paused meanwhile, so a slow
 * machine triggers no timeout. A message that the server pushes later still needs `findBy` or `waitFor`.
 */
export async function waitUntilAppIdle() {
  pauseAppClock();
  let previousActivityCount;
  do {
    previousActivityCount = activityCount;
    await act(async () => {
      await Promise.allSettled(pendingRoundTrips);
      // A zero-delay timer that another timer starts is due 1 ms later.
      await jest.advanceTimersByTimeAsync(1);
    });
  } while (activityCount !== previousActivityCount || pendingRoundTrips.size > 0);
  resumeAppClock();
}
