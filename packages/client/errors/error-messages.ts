import type { ErrorDetails } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import { MAX_CANCELLATION_COUNT } from '@campus-ride/domain/bookings/cancellation-limit';
import { MAX_ROAD_DISTANCE_METERS } from '@campus-ride/domain/campuses/trip-location';
import { MAX_WAYPOINT_DISTANCE_METERS } from '@campus-ride/domain/drivers/action-report';
import { MAX_PIN_COUNT } from '@campus-ride/domain/pins/schemas';
import { MAX_ROUTINE_COUNT } from '@campus-ride/domain/routines/schemas';
import { MAX_SAVED_TRIP_COUNT } from '@campus-ride/domain/saved-trips/schemas';
import { listNearestFreeTimes } from '@campus-ride/domain/service-calendar/alternative-times';
import { formatDateAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { formatRetryDelay } from './format-retry-delay';

export const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string | ((details: ErrorDetails) => string)> = {
  INVALID_REQUEST: 'Something you entered isn’t right. Check it and try again.',
  REQUEST_REFUSED: 'That can’t be done right now. Update the app to see why.',
  NOT_FOUND: 'We couldn’t find that. It may have been removed.',
  ID_CONFLICT: 'That didn’t go through. Go back and try again.',
  PAYLOAD_TOO_LARGE: 'That’s too long to send. Shorten it and try again.',
  APP_UPDATE_REQUIRED: 'Update the app to carry on.',
  RATE_LIMITED: (details) => `Too many tries. Try again in ${formatRetryDelay(details)}.`,
  INTERNAL_ERROR: 'Something went wrong on our side. Try again.',
  SERVICE_UNAVAILABLE: 'Campus Ride is unavailable right now. Try again in a moment.',

  UNAUTHENTICATED: 'You’ve been signed out. Sign in again.',
  ACCOUNT_SUSPENDED: 'This account is suspended. Contact your campus operator.',
  DRIVER_NOT_REGISTERED: 'This account isn’t registered to drive. Contact your campus operator.',
  STAFF_NOT_REGISTERED: 'This email has no access to the console. Ask an admin to add you.',
  ADMIN_REQUIRED: 'Only an admin can do that.',
  STAFF_CHANGE_REFUSED: 'This needs another admin who has all of this person’s campuses.',
  EMAIL_IN_USE: 'That email belongs to another account.',
  EMAIL_DOMAIN_NOT_ALLOWED: 'New riders sign up with their university email. Go back and enter yours.',
  CAMPUS_EMAIL_REQUIRED:
    'New riders on this campus need its university email. Sign in with that email, or ask the campus operator to change yours.',
  PHONE_RELEASED: 'This account has no phone number. Give it a new one first.',
  SIGN_IN_EXPIRED: 'Your sign-in timed out. Start again with your email.',
  CODE_INCORRECT: ({ remainingAttemptCount = 0 }) =>
    `That code isn’t right. ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`,
  CODE_EXPIRED: 'That code has expired. Ask for a new one.',
  CODE_LOCKED: (details) => `Too many wrong codes. Try again in ${formatRetryDelay(details)}.`,
  CODE_RESEND_TOO_SOON: (details) => `We’ve just sent a code. You can ask for another in ${formatRetryDelay(details)}.`,
  CODE_DELIVERY_FAILED: 'We couldn’t send the code just now. Try again in a moment.',
  PHONE_MISMATCH: 'That isn’t the number on this account.',
  PHONE_IN_USE: 'That number belongs to another account.',
  PHONE_UNCHANGED: 'That’s already your number.',
  PHONE_IS_TRUSTED_CONTACT: 'You and your trusted contact need different numbers, so that an SOS reaches someone else.',
  CONTACT_PHONE_NOT_MOBILE: 'That isn’t a mobile number we can text. Check it and its country code.',
  INCIDENT_RESOLVED: 'That incident is already resolved.',
  PROFILE_INCOMPLETE: 'Add your name and campus first.',
  ACCOUNT_HAS_ACTIVE_RIDE: 'You have a ride in progress. Finish or cancel it first.',
  ACCOUNT_HAS_PENDING_PAYMENT: 'A payment is still pending. Wait for it, or cancel it in Wallet.',
  ACCOUNT_BALANCE_CHANGED: 'Your balance has just changed. Check the new amount and try again.',

  CAMPUS_NOT_LIVE: 'Rides aren’t running on this campus right now.',
  STOP_UNAVAILABLE: 'That stop is no longer served. Choose another.',
  STOP_NAME_IN_USE: 'Another stop already has that name.',
  LAST_STOP_REQUIRED: 'A campus needs at least one stop. Add another first.',
  PIN_OFF_CAMPUS: 'Pins must be on campus',
  PIN_FAR_FROM_ROAD: `A car can’t get there. Move the pin to within ${MAX_ROAD_DISTANCE_METERS} m of a road.`,
  PIN_TOO_CLOSE: 'Your pickup and destination are too close together. Change one of them.',
  PIN_LIMIT_REACHED: `You can save up to ${MAX_PIN_COUNT} pins. Delete one first.`,

  SAME_PICKUP_AND_DROP_OFF: 'Your pickup and destination are the same place. Change one of them.',
  NO_ROUTE: 'No road connects these two places. Choose a different stop.',
  PICKUP_NOT_OFF_CAMPUS: 'That point is on campus. Choose one outside the boundary, or book from a stop.',
  PICKUP_FAR_FROM_CAMPUS: 'That point is too far from campus. Check its coordinates.',
  OFF_CAMPUS_GROUP_TOO_SMALL: 'That’s too few seats for an off-campus pickup.',
  PICKUP_ROAD_CLOSED: 'The road to your pickup is closed at this time. Choose another pickup or time.',
  DROP_OFF_ROAD_CLOSED: 'The road to your destination is closed at this time. Choose another destination or time.',
  ROUTER_UNAVAILABLE: 'We can’t work out your route and fare right now. Try again in a moment.',
  FARE_CHANGED: 'The fare has changed. Check the new amount before you continue.',
  PICKUP_TOO_SOON: 'Choose a time at least 30 minutes from now.',
  PICKUP_TOO_FAR_AHEAD: 'You can book up to 14 days ahead.',
  SERVICE_CLOSED: ({ opensAtMs }) =>
    `Campus Ride is closed at that time. ${opensAtMs ? `It opens ${formatDateAndTime(opensAtMs)}.` : 'Choose another.'}`,
  PICKUP_TIME_FULL: (details) =>
    `That time is full. Try ${listNearestFreeTimes(details).map(formatTime).join(' or ') || 'another'}.`,
  RIDE_IN_PROGRESS: 'You already have a ride in progress. Finish or cancel it first.',
  PICKUP_TIME_CONFLICT: 'You have another pickup within 15 minutes of this one.',
  GUEST_BOOKING_LIMIT_REACHED:
    'You already have three open rides for other people. Wait for one to finish, or cancel it.',
  CANCELLATION_LIMIT_REACHED: (details) =>
    `You cancelled ${MAX_CANCELLATION_COUNT} rides in an hour after a driver had accepted. Try again in ${formatRetryDelay(details)}, or book ahead.`,
  BOOKING_STATUS_CONFLICT: 'This ride has just changed, so that’s no longer possible.',
  NO_SHOW_TOO_EARLY: 'Wait 3 minutes after arriving, and until the booked time, before reporting a no-show.',
  INVITEE_NOT_FOUND: 'No one on this campus uses Campus Ride with that number.',
  INVITEE_IS_ORGANISER: 'That’s your own number. Add a friend’s.',
  INVITE_CLOSED: 'This invite is no longer open.',
  GROUP_ALREADY_DISPATCHED: 'We’re already getting a car for this group, so you can’t leave it now.',
  SAVED_TRIP_LIMIT_REACHED: `You have ${MAX_SAVED_TRIP_COUNT} saved trips. Delete one to save another.`,
  ROUTINE_LIMIT_REACHED: `You have ${MAX_ROUTINE_COUNT} routines. Delete one to add another.`,
  ROUTINE_RIDE_BOOKED: 'This routine has a booked ride. Choose whether to keep it.',
  ROUTINE_HAS_NO_OCCURRENCE: 'This routine has no rides before its end date. Choose a later end date.',

  DRIVER_NOT_ARRIVED: 'The driver hasn’t reported arriving at the pickup yet.',
  DRIVER_UNAVAILABLE: 'That driver can’t take this ride right now. Choose another.',
  DRIVER_HAS_ACTIVE_RIDE: 'Finish your trips before going off duty.',
  DRIVER_ON_DUTY: 'This driver is on duty. Their car can be changed once they go off duty.',
  DRIVER_ALREADY_REGISTERED: 'That person is already a driver. Open their record to edit it.',
  LICENSE_EXPIRED: 'Your licence has expired. Show your campus operator the new one to go on duty.',
  INSURANCE_EXPIRED: 'Your insurance has expired. Show your campus operator the new one to go on duty.',
  VEHICLE_IN_USE: 'Another driver is on duty in this car. Ask them to go off duty first.',
  PLATE_INVALID: 'Enter a Ghanaian number plate, like GR 1937-25.',
  PHOTO_UNREADABLE: 'We couldn’t read that photo. Choose a JPEG, PNG or WebP picture.',
  OFFER_UNAVAILABLE: 'That ride is no longer available.',
  WAYPOINT_NOT_NEXT: 'You have another stop before this one.',
  PICKUP_TOO_FAR: `You’re not at the pickup. Drive to within ${MAX_WAYPOINT_DISTANCE_METERS} m of it first.`,
  DROP_OFF_TOO_FAR:
    'You’re not at the destination. If the rider asked to get out here, let them out from the ••• menu.',
  POSITION_UNKNOWN: 'We can’t see that you’re at the pickup. Check your GPS, or pass the ride to another driver.',
  DUTY_ON_ANOTHER_DEVICE: 'You’re on duty on another phone, so your offers go there.',
  PICKUP_CODE_INCORRECT: 'That code isn’t right. Ask the rider to read it again.',
  PICKUP_CODE_LOCKED: (details) => `Too many wrong codes. Try again in ${formatRetryDelay(details)}.`,

  INSUFFICIENT_BALANCE: 'There isn’t enough in your wallet. Check your balance, or pay another way.',
  MOBILE_MONEY_UNAVAILABLE: 'Mobile money isn’t available. You can pay your driver in cash.',
  PASS_UNAVAILABLE: 'You have no pass for this ride. Choose another way to pay.',
  PASS_PRICE_CHANGED: 'The price has changed, so nothing was charged. Check it and try again.',
  PASS_PURCHASE_PENDING: 'You’re already paying for this pass. Approve that payment, or cancel it from Wallet.',

  AMOUNT_OUT_OF_RANGE: 'That amount is more than is available. Check it and try again.',
  NOTHING_TO_CORRECT: 'There’s nothing left to correct here.',
  PAYOUT_NUMBER_UNAVAILABLE: 'There’s no verified number to send this payout to yet.',
  DISPUTE_OPEN: 'This can’t be paid while a dispute is open.',
  DEBT_CLOSED: 'This has already been paid or waived.',
  DEBT_UNRESOLVED: 'This closes by itself once an admin waives the debt, upholds it or records it as paid.',
  DEBT_LIMIT_REACHED: 'You have unpaid amounts. Pay or dispute them from Home to book again.',
  UNPAID_CASH_TOO_LATE: 'Unpaid cash can only be reported on the day of the trip. Contact your operator.',

  CALLS_UNAVAILABLE: 'Calls aren’t available in this app.',
  CALL_NOT_ALLOWED: 'You can only call during a ride.',
  CALL_PEER_BUSY: 'They’re on another call. Try again in a moment.',
  CALL_NOT_RINGING: 'This call has already ended.',

  MESSAGE_NOT_ALLOWED: 'The ride has ended or changed driver.',
  MESSAGE_LIMIT_REACHED: 'You’ve sent as many messages as one ride allows.',

  RIDE_NOT_SHAREABLE: 'This ride has ended, so there’s nothing to share.',
};
