import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Avatar } from '@campus-ride/ui/components/symbols/avatar';
import { useDialer } from '@campus-ride/ui/feedback/use-dialer';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { GuestSmsBanner } from './guest-sms-banner';

/** The guest's name and number. Renders nothing unless `booking` is for a guest. */
export function GuestContact({ booking }: { booking: Booking }): ReactElement | null {
  const callGuest = useDialer();
  const { guest, status } = booking;

  if (!guest) return null;
  return (
    <>
      {status !== 'completed' && <GuestSmsBanner booking={booking} guest={guest} />}
      <ListRow
        leading={<Avatar name={guest.name} tone="neutral" />}
        title={guest.name}
        subtitle={formatPhoneNumber(guest.phone)}
        trailing={
          <IconButton
            icon={Phone}
            variant="filled"
            accessibilityLabel={`Call ${getFirstName(guest.name)}`}
            onPress={() => callGuest(guest.phone)}
          />
        }
      />
    </>
  );
}
