import { AnnouncementBanners } from '@campus-ride/client/announcements/announcement-banners';
import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { RiderSosButton } from '@campus-ride/client/sos/rider-sos-button';
import { useOfflineSosNote } from '@campus-ride/client/sos/use-offline-sos-note';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { ActionItems } from '../action-items/action-items';
import { findActiveBooking } from '../bookings/booking-phase';
import { useBookingsQuery } from '../bookings/queries';
import { useWalletQuery } from '../payments/wallet-queries';
import { ActiveRideCard } from './active-ride-card';
import { Greeting } from './greeting';
import { HomeMap } from './home-map';
import { SavedTripShortcuts } from './saved-trip-shortcuts';
import { ServiceStatusBanner } from './service-status-banner';
import { UpcomingBookingBanner } from './upcoming-booking-banner';
import { WhereToField } from './where-to-field';

export function HomeScreen(): ReactElement {
  const { data: upcomingBookings = [] } = useBookingsQuery('upcoming');
  const { isWide } = useLayout();
  const offlineSosNote = useOfflineSosNote();
  const [carCount, setCarCount] = useState<number>();
  const activeBooking = findActiveBooking(upcomingBookings);
  const nextBooking = upcomingBookings.find((booking) => booking !== activeBooking);

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        <HomeMap padding={padding} activeBooking={activeBooking} onCarCountChange={setCarCount} />
      )}
      topLeft={<CampusChip />}
      topRight={activeBooking ? <RiderSosButton booking={activeBooking} /> : <WalletChip />}
    >
      {isWide && <Greeting />}
      {activeBooking && <ActiveRideCard booking={activeBooking} />}
      <WhereToField />
      <ActionItems />
      <ConnectionBanner detail={activeBooking ? offlineSosNote : 'Reconnect to book.'} />
      {!activeBooking && <ServiceStatusBanner hasNoDrivers={carCount === 0} />}
      <AnnouncementBanners appName="rider" />
      {nextBooking && <UpcomingBookingBanner booking={nextBooking} />}
      {!activeBooking && <SavedTripShortcuts />}
    </MapSheetLayout>
  );
}

function CampusChip(): ReactElement {
  const { name } = useCampus();
  return (
    <Chip
      variant="floating"
      icon={GraduationCap}
      label={name}
      accessibilityLabel={`${name}, change campus`}
      onPress={() => router.navigate('/account/campus')}
    />
  );
}

function WalletChip(): ReactElement {
  const { data: wallet } = useWalletQuery();
  const label = wallet ? formatCedis(wallet.balancePesewas) : 'Wallet';
  return (
    <Chip
      variant="floating"
      icon={Wallet}
      label={label}
      accessibilityLabel={wallet ? `Wallet balance ${label}` : 'Wallet balance'}
      onPress={() => router.navigate('/wallet')}
    />
  );
}
