import { MissedCallBanners } from '@campus-ride/client/calls/missed-call-banners';
import { CampusProvider } from '@campus-ride/client/campuses/campus-provider';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { UnreadMessageBanner } from '@campus-ride/client/messages/unread-message-banner';
import { OpenSosBanner } from '@campus-ride/client/sos/open-sos-banner';
import { RiderSosButton } from '@campus-ride/client/sos/rider-sos-button';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { spacing } from '@campus-ride/ui/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBookingPhase } from '../bookings/booking-phase';
import { CancelBookingButton } from '../bookings/cancel-booking-button';
import { ExpectedCashBanner } from '../bookings/expected-cash-banner';
import { CallDriverButton } from '../calls/call-driver-button';
import { GuestContact } from '../guests/guest-contact';
import { MessageDriverButton } from '../messages/message-driver-button';
import { canEditPickupNote, PickupNoteButton, PickupNoteCaption } from '../messages/pickup-note-button';
import { RideCheckCard } from '../ride-checks/ride-check-card';
import { ShareRideButton } from '../tracking/share-ride-button';
import { ActiveRideDetails } from './active-ride-details';
import { MatchingDetails } from './matching-details';
import { useGetCarPosition, useRideSubscription } from './queries';
import { RideMap } from './ride-map';
import { ScheduledDetails } from './scheduled-details';

/** One layout serves every phase of an open booking, so the map stays mounted from matching to drop-off. */
export function RideScreen({ booking }: { booking: Booking }): ReactElement {
  useRideSubscription(booking);
  const getCarPosition = useGetCarPosition(booking);
  const phase = getBookingPhase(booking);
  const hasSosButton = booking.guest === null && phase !== 'scheduled';

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        // The rider may have changed campus since booking.
        <CampusProvider campusId={booking.campusId}>
          <RideMap booking={booking} padding={padding} />
        </CampusProvider>
      )}
      topLeft={<IconButton variant="floating" icon={ChevronDown} accessibilityLabel="Back" onPress={navigateBack} />}
      topRight={hasSosButton && <RiderSosButton booking={booking} getCarPosition={getCarPosition} />}
      expansionKey={booking.rideCheck?.id ?? phase}
    >
      <OpenSosBanner />
      <RideCheckCard booking={booking} getCarPosition={getCarPosition} />
      <RideDetails booking={booking} />
      <MissedCallBanners peerRole="driver" />
      {booking.driver && (
        <UnreadMessageBanner bookingId={booking.id} rideId={booking.rideId} isPickedUp={booking.status === 'onTrip'} />
      )}
      <ExpectedCashBanner booking={booking} />
      <GuestContact booking={booking} />
      <TapGuard resetKey={phase}>
        <RideActions booking={booking} />
      </TapGuard>
    </MapSheetLayout>
  );
}

function RideDetails({ booking }: { booking: Booking }): ReactElement {
  if (booking.driver) return <ActiveRideDetails booking={booking} driver={booking.driver} />;
  if (getBookingPhase(booking) === 'scheduled') return <ScheduledDetails booking={booking} />;
  return <MatchingDetails booking={booking} />;
}

/** These scroll with the details. In a pinned footer they would cover the plate and the pickup code on a small phone. */
function RideActions({ booking }: { booking: Booking }): ReactElement {
  const { hasCalls } = useFeatures();

  return (
    <View style={styles.actions}>
      <PickupNoteCaption booking={booking} />
      <ButtonRow>
        {booking.driver && <MessageDriverButton bookingId={booking.id} />}
        {booking.driver && hasCalls && <CallDriverButton booking={booking} />}
        {canEditPickupNote(booking) && <PickupNoteButton booking={booking} />}
        {booking.driver && <ShareRideButton booking={booking} />}
      </ButtonRow>
      <CancelBookingButton
        booking={booking}
        label={getBookingPhase(booking) === 'matching' ? 'Cancel request' : 'Cancel ride'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingVertical: spacing.xs },
});
