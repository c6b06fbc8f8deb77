import type { Booking } from './schemas.ts';

export const DRIVER_STALL_ADVICE =
  'No other car can get there sooner. We’ll keep looking, and you can cancel for free.';

/** An arrival that no position supports is worded as the driver's claim. */
export function formatDriverArrival(driverName: string, booking: Pick<Booking, 'isArrivalVerified'>): string {
  return booking.isArrivalVerified ? `${driverName} has arrived` : `${driverName} says they’ve arrived`;
}

export function formatDriverStall(driverName: string): string {
  return `${driverName} isn’t getting closer`;
}

/** Says where a trip with the `early` outcome ended. */
export function formatEarlyDropOff({ endLocationText, dropOff }: Pick<Booking, 'endLocationText' | 'dropOff'>): string {
  return endLocationText === null ? `Dropped off before ${dropOff.name}` : `Dropped off ${endLocationText}`;
}
