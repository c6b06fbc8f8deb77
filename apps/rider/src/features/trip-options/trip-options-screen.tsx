import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { MapSheetLayout } from '@campus-ride/ui/layout/map-sheet-layout';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { randomUUID } from 'expo-crypto';
import { Redirect, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactElement } from 'react';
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
  const { pickup, dropOff, params } = usePlannedTrip();

  if (!pickup || !dropOff) return <Redirect href={{ pathname: '/plan', params }} />;
  // A link can change the params of the open screen, which must then discard its draft unless they name it.
  return <TripOptions key={`${params.pickup}:${params.dropOff}`} pickup={pickup} dropOff={dropOff} />;
}

function TripOptions({ pickup, dropOff }: Omit<DraftTrip, 'draftId'>): ReactElement {
  const { seatCount: initialSeatCount, isShared, isBookingAhead, params } = usePlannedTrip();
  const [draftId] = useState(() => params.draftId ?? randomUUID());
  const draft = useBookingDraft(
    { draftId, pickup, dropOff },
    {
      ...usePreviousPassengers(params.previousBookingId),
      seatCount: initialSeatCount,
      isShared,
      scheduledFor: params.pickupAt ? new Date(params.pickupAt) : null,
      hasChosenPayment: false,
    },
  );
  const { campusId, seatCount, scheduledFor } = draft;
  const quoteQuery = useQuoteQuery({ campusId, pickup, dropOff, scheduledFor: scheduledFor?.toISOString() });
  const quote = quoteQuery.data;
  const roadClosureError = quote && !quoteQuery.isPlaceholderData ? quote.roadClosureError : null;
  const estimate = usePickupEstimate(
    quote && !scheduledFor && !roadClosureError ? { campusId, pickup, dropOff, seatCount } : null,
  );

  function changeLocation(field: WaypointKind): void {
    router.navigate({ pathname: '/plan', params: { ...params, draftId, field, returnTo: 'options' } });
  }

  return (
    <MapSheetLayout
      renderMap={(padding) => <TripOptionsMap draft={draft} quote={quote} estimate={estimate} padding={padding} />}
      topLeft={<IconButton variant="floating" icon={ArrowLeft} accessibilityLabel="Back" onPress={navigateBack} />}
      topRight={<PassengerChip draft={draft} />}
      footer={quote && <BookingFooter draft={draft} tariff={quote.tariff} roadClosureError={roadClosureError} />}
    >
      {quote ? (
        <TripOptionsForm
          draft={draft}
          quote={quote}
          estimate={estimate}
          isBookingAhead={isBookingAhead}
          onChangeLocation={changeLocation}
        />
      ) : (
        <QuoteFallback query={quoteQuery} onChangeStops={() => changeLocation('dropOff')} />
      )}
    </MapSheetLayout>
  );
}
