import type { BookingSummary } from '@campus-ride/domain/console/records';

export const BOOKING_ACTION_LABELS = {
  offer: 'Offer to…',
  start: 'Start trip',
  rematch: 'Rematch',
  complete: 'Complete',
  cancel: 'Cancel ride',
};

export type BookingAction = keyof typeof BOOKING_ACTION_LABELS;

/** `booking` is the state that staff saw when they chose `action`. */
export interface SelectedAction {
  action: BookingAction;
  booking: BookingSummary;
}

export function listBookingActions({ status, searchingSince, arrivedAt }: BookingSummary): BookingAction[] {
  switch (status) {
    case 'requested':
      return searchingSince ? ['offer', 'cancel'] : ['cancel'];
    case 'matched':
    case 'driverArriving':
      return arrivedAt ? ['start', 'rematch', 'cancel'] : ['rematch', 'cancel'];
    case 'onTrip':
      return ['complete', 'cancel'];
    case 'completed':
    case 'cancelled':
    case 'noDriver':
      return [];
  }
}
