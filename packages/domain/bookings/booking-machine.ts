import { setup, transition } from 'xstate';

export const BOOKING_STATUSES = [
  'requested',
  'matched',
  'driverArriving',
  'onTrip',
  'completed',
  'cancelled',
  'noDriver',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export type BookingEventType =
  /** A driver accepted the offer. */
  | 'match'
  /** The pickup became the driver's next waypoint. */
  | 'approach'
  /** Another waypoint was inserted before the pickup. */
  | 'defer'
  /** The driver cancelled or stopped sending positions. */
  | 'rematch'
  | 'pickUp'
  | 'complete'
  | 'cancel'
  /** The trip ended before its drop-off, at no charge. */
  | 'abort'
  | 'expireSearch';

const machineTypes: { events?: { type: BookingEventType } } = {};

const bookingMachine = setup({ types: machineTypes }).createMachine({
  id: 'booking',
  initial: 'requested',
  states: {
    requested: { on: { match: 'matched', cancel: 'cancelled', expireSearch: 'noDriver' } },
    matched: { on: { approach: 'driverArriving', rematch: 'requested', cancel: 'cancelled' } },
    driverArriving: { on: { pickUp: 'onTrip', defer: 'matched', rematch: 'requested', cancel: 'cancelled' } },
    onTrip: { on: { complete: 'completed', abort: 'cancelled' } },
    completed: { type: 'final' },
    cancelled: { type: 'final' },
    noDriver: { type: 'final' },
  },
});

/** Returns null if `eventType` is not allowed in `status`. */
export function getNextStatus(status: BookingStatus, eventType: BookingEventType): BookingStatus | null {
  const snapshot = bookingMachine.resolveState({ value: status, context: {} });
  const event = { type: eventType };
  if (!snapshot.can(event)) return null;

  const [nextSnapshot] = transition(bookingMachine, snapshot, event);
  return nextSnapshot.value;
}

export function canTransition(status: BookingStatus, eventType: BookingEventType): boolean {
  return getNextStatus(status, eventType) !== null;
}

export function isFinalStatus(status: BookingStatus): boolean {
  return bookingMachine.resolveState({ value: status, context: {} }).status === 'done';
}
