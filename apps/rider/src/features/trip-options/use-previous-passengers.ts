import type { OpenEnum } from '@campus-ride/domain/api/open-enum';
import type { Guest } from '@campus-ride/domain/bookings/schemas';
import type { Group, Invitee, InviteStatus } from '@campus-ride/domain/groups/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { findCachedBooking } from '../bookings/booking-cache';
import { getGroupKey } from '../groups/queries';

const DROPPED_STATUSES: OpenEnum<InviteStatus>[] = ['declined', 'withdrawn', 'expired'];

interface Passengers {
  guest: Guest | null;
  invitees: Invitee[];
}

function listRemainingInvitees({ members }: Group): Invitee[] {
  return members
    .filter(({ status }) => !DROPPED_STATUSES.includes(status))
    .flatMap(({ inviteeId, name }) => (inviteeId === null ? [] : { id: inviteeId, name }));
}

/** The passengers of a booking that is being booked again. They come from the cache, so they stay out of the URL. */
export function usePreviousPassengers(previousBookingId: string | undefined): Passengers {
  const queryClient = useQueryClient();
  const booking = previousBookingId ? findCachedBooking(queryClient, previousBookingId) : undefined;
  const group = booking && queryClient.getQueryData<Group>(getGroupKey(booking));
  return { guest: booking?.guest ?? null, invitees: group ? listRemainingInvitees(group) : [] };
}
