import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import type { Booking, BookingDriver } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Banner } from '@campus-ride/ui/components/banner';
import { Divider } from '@campus-ride/ui/components/divider';
import { DriverSummary } from '@campus-ride/ui/components/driver-summary';
import { EnterTransition } from '@campus-ride/ui/components/enter-transition';
import { Text } from '@campus-ride/ui/components/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useIsWideLayout } from '@campus-ride/ui/theme/use-is-wide-layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';
import { FareRow } from './fare-row';
import { RideHeadline } from './ride-headline';
import { RideProgress } from './ride-progress';
import { TripSummary } from './trip-summary';

export function ActiveRideDetails({ booking, driver }: { booking: Booking; driver: BookingDriver }): ReactElement {
  const isWide = useIsWideLayout();
  const isOnTrip = booking.status === 'onTrip';

  return (
    <>
      <RideHeadline booking={booking} />
      <RideProgress booking={booking} />
      <ConnectionBanner message={booking.guest ? undefined : 'You’re offline. SOS still works by text.'} />
      <EnterTransition>
        <DriverSummary
          name={driver.name}
          rating={driver.averageRating}
          vehicle={formatVehicle(driver.vehicle)}
          plate={driver.vehicle.plate}
        />
      </EnterTransition>
      {isOnTrip ? <Divider /> : <PickupCodeBanner booking={booking} />}
      {isWide ? <TripSummary booking={booking} /> : isOnTrip && <FareRow booking={booking} />}
    </>
  );
}

function PickupCodeBanner({ booking }: { booking: Booking }): ReactElement {
  const { guest, pickupCode } = booking;
  const title = guest
    ? `${getFirstName(guest.name)}’s pickup code`
    : `Tell ${formatDriverName(booking)} your pickup code`;
  const spokenCode = Array.from(pickupCode).join(' ');

  return (
    <Banner
      tone="primary"
      title={title}
      trailing={
        <Text role="img" aria-label={spokenCode} variant="heading" color="primary" style={styles.pickupCode}>
          {pickupCode}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  pickupCode: { letterSpacing: spacing.xs },
});
