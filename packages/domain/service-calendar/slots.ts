import { MINUTE_MS } from '../time/durations.ts';

/** Capacity is counted for each slot of this length. */
export const SLOT_DURATION_MS = 15 * MINUTE_MS;

export function getSlotStart(time: Date): Date {
  return new Date(Math.floor(time.getTime() / SLOT_DURATION_MS) * SLOT_DURATION_MS);
}

export function isSameSlot(first: Date, second: Date): boolean {
  return getSlotStart(first).getTime() === getSlotStart(second).getTime();
}
