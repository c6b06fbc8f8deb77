import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useQueryClient } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { findCachedBooking } from '../bookings/booking-cache';
import { useCreateBookingMutation, useQuoteQuery } from '../bookings/queries';
import { useNearbyCars } from '../drivers/queries';
import { usePlannedTrip } from '../trip-plan/use-planned-trip';
import { BookingFooter } from './booking-footer';
import { PassengerChip } from './passenger-chip';
import { usePickupEstimate } from './queries';
import { QuoteFallback } from './quote-fallback';
import { TripOptionsForm } from './trip-options-form';
import { useBookingDraft, type DraftTrip } from './use-booking-draft';

export function TripOptionsScreen(): ReactElement {
  const { pickup, dropOff, seatCount, isShared, isLater, params } = usePlannedTrip();
  // Booking a guest's ride again keeps the guest, whose name and number must stay out of the URL.
  const { previousBookingId } = useLocalSearchParams<{ previousBookingId?: string }>();
  const queryClient = useQueryClient();
  const previousBooking = previousBookingId ? findCachedBooking(queryClient, previousBookingId) : undefined;
  const guest = previousBooking?.guest ?? null;

  if (!pickup || !dropOff) return <Redirect href={{ pathname: '/plan', params }} />;
  return <TripOptions trip={{ pickup, dropOff, seatCount, isShared, guest }} isBookingAhead={isLater} />;
}

function TripOptions({ trip, isBookingAhead }: { trip: DraftTrip; isBookingAhead: boolean }): ReactElement {
  const draft = useBookingDraft(trip);
  const { campusId, pickup, dropOff, seatCount } = draft;
  const isRidingNow = draft.scheduledFor === null;
  const quoteQuery = useQuoteQuery({ campusId, pickup, dropOff });
  const quote = quoteQuery.data;
  const bookingMutation = useCreateBookingMutation();
  const nearbyCars = useNearbyCars(pickup, { isEnabled: isRidingNow });
  const estimate = usePickupEstimate(isRidingNow && quote ? { campusId, pickup, dropOff, seatCount } : null);
  const selectedEstimate = draft.isShared && seatCount < MAX_SEAT_COUNT ? estimate?.shared : estimate?.ownCar;

  return (
    <MapSheetLayout
      renderMap={(padding) => (
        <ConnectedMap
          padding={padding}
          cars={nearbyCars}
          routes={quote && [{ polyline: quote.routePolyline }]}
          waypoints={[
            { ...pickup, kind: 'pickup', etaLabel: selectedEstimate && formatEta(selectedEstimate.pickupEtaSeconds) },
            { ...dropOff, kind: 'dropOff' },
          ]}
        />
      )}
      topLeft={<IconButton variant="floating" icon={ArrowLeft} accessibilityLabel="Back" onPress={navigateBack} />}
      topRight={<PassengerChip draft={draft} />}
      footer={quote && <BookingFooter draft={draft} tariff={quote.tariff} bookingMutation={bookingMutation} />}
    >
      {quote ? (
        <TripOptionsForm draft={draft} quote={quote} estimate={estimate} isBookingAhead={isBookingAhead} />
      ) : (
        <QuoteFallback query={quoteQuery} />
      )}
    </MapSheetLayout>
  );
}
