import type { BOOKING_ERROR_STATUSES } from '@campus-ride/domain/bookings/error-codes';
import type { ErrorMessages } from './error-messages';

export const BOOKING_ERROR_MESSAGES: ErrorMessages<typeof BOOKING_ERROR_STATUSES> = {
  SAME_PICKUP_AND_DROP_OFF: 'Your pickup and destination are the same place. Change one of them.',
  NO_ROUTE: 'No road connects these two places. Choose a different stop.',
  ROUTER_UNAVAILABLE: 'We can’t work out your route and fare right now. Try again in a moment.',
  FARE_CHANGED: 'The fare has changed. Check the new amount before you continue.',
  PICKUP_TOO_SOON: 'Choose a time at least 30 minutes from now.',
  PICKUP_TOO_FAR_AHEAD: 'You can book up to 14 days ahead.',
  RIDE_IN_PROGRESS: 'You already have a ride in progress. Finish or cancel it first.',
  PICKUP_TIME_CONFLICT: 'You have another pickup within 15 minutes of this one.',
  GUEST_BOOKING_LIMIT_REACHED:
    'You already have three open rides for other people. Wait for one to finish, or cancel it.',
  BOOKING_STATUS_CONFLICT: 'This ride has just changed, so that’s no longer possible.',
  NO_SHOW_TOO_EARLY: 'Wait 3 minutes after arriving, and until the booked time, before reporting a no-show.',
  INVITEE_NOT_FOUND: 'No one on this campus uses Campus Ride with that number.',
  INVITEE_IS_ORGANISER: 'That’s your own number. Add a friend’s.',
  INVITE_CLOSED: 'This invite is no longer open.',
  GROUP_ALREADY_DISPATCHED: 'We’re already getting a car for this group, so you can’t leave it now.',
  SAVED_TRIP_LIMIT_REACHED: 'You have 20 saved trips. Delete one to save another.',
  ROUTINE_LIMIT_REACHED: 'You have 20 routines. Delete one to add another.',
  ROUTINE_HAS_NO_OCCURRENCE: 'This routine has no rides before its end date. Choose a later end date.',
};
