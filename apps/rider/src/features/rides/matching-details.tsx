import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import type { ReactElement } from 'react';
import { LiveHeadline } from './live-headline';
import { RideProgress } from './ride-progress';
import { TripSummary } from './trip-summary';

export function MatchingDetails({ booking }: { booking: Booking }): ReactElement {
  return (
    <>
      <LiveHeadline title={formatTitle(booking)} subtitle={formatSubtitle(booking)} />
      <RideProgress booking={booking} />
      <ConnectionBanner detail="We’ll text you how the search ends." />
      <TripSummary booking={booking} />
    </>
  );
}

function formatTitle({ rematchCount, guest }: Booking): string {
  if (rematchCount > 0) return 'Finding another driver';
  return guest ? `Finding ${getFirstName(guest.name)}’s ride` : 'Finding your ride';
}

function formatSubtitle({ rematchCount, scheduledFor, isShared }: Booking): string {
  if (rematchCount > 0) return 'Your driver couldn’t make it. Your fare is fixed.';
  if (scheduledFor !== null) return `Pickup is at ${formatTime(scheduledFor)}`;
  return isShared ? 'Checking cars already going your way' : 'Asking the nearest free drivers';
}
