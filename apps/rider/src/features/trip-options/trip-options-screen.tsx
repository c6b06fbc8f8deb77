import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Redirect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useQuoteQuery } from '../bookings/queries';
import { usePickupEstimate } from '../drivers/queries';
import { usePlannedTrip } from '../trip-plan/use-planned-trip';
import { BookingFooter } from './booking-footer';
import { PassengerChip } from './passenger-chip';
import { QuoteFallback } from './quote-fallback';
import { TripOptionsForm } from './trip-options-form';
import { TripOptionsMap } from './trip-options-map';
import { useBookingDraft, type DraftTrip } from './use-booking-draft';
import { usePreviousPassengers } from './use-previous-passengers';

export function TripOptionsScreen(): ReactElement {
  const { pickup, dropOff, seatCount, isShared, isBookingAhead, params } = usePlannedTrip();
  const passengers = usePreviousPassengers(params.previousBookingId);

  if (!pickup || !dropOff) return <Redirect href={{ pathname: '/plan', params }} />;

  const trip = { pickup, dropOff, seatCount, isShared, ...passengers };
  // A link can change the params of the open screen, which must then discard its draft.
  return <TripOptions key={`${params.pickup}:${params.dropOff}`} trip={trip} isBookingAhead={isBookingAhead} />;
}

function TripOptions({ trip, isBookingAhead }: { trip: DraftTrip; isBookingAhead: boolean }): ReactElement {
  const draft = useBookingDraft(trip);
  const { campusId, pickup, dropOff, seatCount, scheduledFor } = draft;
  const quoteQuery = useQuoteQuery({ campusId, pickup, dropOff });
  const quote = quoteQuery.data;
  const estimate = usePickupEstimate(quote && scheduledFor === null ? { campusId, pickup, dropOff, seatCount } : null);

  return (
    <MapSheetLayout
      renderMap={(padding) => <TripOptionsMap draft={draft} quote={quote} estimate={estimate} padding={padding} />}
      topLeft={<IconButton variant="floating" icon={ArrowLeft} accessibilityLabel="Back" onPress={navigateBack} />}
      topRight={<PassengerChip draft={draft} />}
      footer={quote && <BookingFooter draft={draft} tariff={quote.tariff} />}
    >
      {quote ? (
        <TripOptionsForm draft={draft} quote={quote} estimate={estimate} isBookingAhead={isBookingAhead} />
      ) : (
        <QuoteFallback query={quoteQuery} />
      )}
    </MapSheetLayout>
  );
}
