import { SECOND_MS } from '@campus-ride/domain/time/durations';

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

/** The `refetchInterval` of a query that a socket keeps current. */
export function getPollingInterval(isSocketLive: boolean): number | false {
  return isSocketLive ? false : POLLING_INTERVAL_MS;
}
