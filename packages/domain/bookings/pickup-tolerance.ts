import { SECONDS_PER_MINUTE } from '../time/durations.ts';

/** A pickup is late when it is more than this after its promised time. */
export const PICKUP_TOLERANCE_SECONDS = 3 * SECONDS_PER_MINUTE;
