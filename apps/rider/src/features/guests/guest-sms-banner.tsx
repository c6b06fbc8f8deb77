import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useSmsComposer } from '@campus-ride/client/device/use-sms-composer';
import type { Booking, Guest } from '@campus-ride/domain/bookings/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import type { ReactElement } from 'react';
import { useBookingsQuery } from '../bookings/queries';
import { composeGuestSms } from './compose-guest-sms';

/** Lets the booker send the details from their own phone. Renders nothing unless the guest's last SMS failed. */
export function GuestSmsBanner({ booking, guest }: { booking: Booking; guest: Guest }): ReactElement | null {
  const campus = useCampus();
  const openComposer = useSmsComposer();

  if (!booking.hasGuestSmsFailed) return null;
  return (
    <ActionBanner
      icon={MessageSquareX}
      title={`We couldn’t text ${getFirstName(guest.name)}`}
      message={`Send the details yourself\n${formatPhoneNumber(guest.phone)}`}
      actionLabel="Send"
      onPress={() => openComposer(guest.phone, convertToGsm7(composeGuestSms(campus, booking)))}
    />
  );
}

export function GuestSmsBanners(): ReactElement[] {
  const { data: bookings = [] } = useBookingsQuery('upcoming');

  return bookings.flatMap((booking) =>
    booking.guest ? <GuestSmsBanner key={booking.id} booking={booking} guest={booking.guest} /> : [],
  );
}
