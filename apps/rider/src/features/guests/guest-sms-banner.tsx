import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import type { Booking, Guest } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useMutation } from '@tanstack/react-query';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import type { ReactElement } from 'react';
import { useBookingsQuery } from '../bookings/queries';

function composeGuestSms({ endedAt, driver, pickup, dropOff, pickupCode, charge }: Booking): string {
  const subject = `Your Campus Ride from ${pickup.name} to ${dropOff.name}`;
  if (endedAt !== null) return `${subject} is off. Nothing to pay.`;

  const isCash = charge.remainderMethod === 'cash' || charge.isCashExpected;
  const sentences = [
    `${subject}.`,
    driver && `Driver: ${getFirstName(driver.name)}, ${formatVehicle(driver.vehicle)}, ${driver.vehicle.plate}.`,
    `Pickup code: ${pickupCode}.`,
    isCash ? `Pay the driver ${formatCedis(charge.amountDuePesewas)} in cash.` : 'Nothing to pay.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Lets the booker send the details from their own phone. Renders nothing unless the guest's last SMS failed. */
export function GuestSmsBanner({ booking, guest }: { booking: Booking; guest: Guest }): ReactElement | null {
  const { smsComposer } = useDeviceServices();
  const showToast = useToast();
  const phone = formatPhoneNumber(guest.phone);
  const composerMutation = useMutation({
    mutationFn: () => smsComposer.openComposer({ phone: guest.phone, text: convertToGsm7(composeGuestSms(booking)) }),
    onSettled(isOpened) {
      if (!isOpened) showToast(`This device can’t send texts. The number is ${phone}.`);
    },
  });

  if (!booking.hasGuestSmsFailed) return null;
  return (
    <ActionBanner
      icon={MessageSquareX}
      title={`We couldn’t text ${getFirstName(guest.name)}`}
      message={`Send the details yourself\n${phone}`}
      actionLabel="Send"
      onPress={() => composerMutation.mutate()}
    />
  );
}

export function GuestSmsBanners(): ReactElement[] {
  const { data: bookings = [] } = useBookingsQuery('upcoming');

  return bookings.flatMap((booking) =>
    booking.guest ? <GuestSmsBanner key={booking.id} booking={booking} guest={booking.guest} /> : [],
  );
}
