import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';
import { PAYMENT_METHOD_NAMES } from '../bookings/format-booking';
import { useCreateBookingMutation } from '../bookings/use-create-booking-mutation';
import { preferPass, priceTrip, type TripPrice } from '../payments/price-trip';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';
import { usePaymentSources } from '../wallet/use-payment-sources';
import { SavedTripRow } from './saved-trip-row';
import { useOpenSavedTrip } from './use-open-saved-trip';

/** The price of a ride now with a pass or the rider's last payment method, or null if the trip cannot be quoted. */
function useTripPrice({ campusId, tariff, seatCount, isShared }: SavedTrip): TripPrice | null {
  const [choice] = useStoredValue(STORED_PAYMENT_CHOICE);
  const sources = usePaymentSources({ campusId, pickupAt: useServerTime(MINUTE_MS) });
  return tariff && priceTrip(tariff, { seatCount, isShared, leadTimeMs: 0 }, preferPass(choice), sources);
}

/** Books in one tap. A trip that needs a decision first, such as a top-up, opens Trip options instead. */
export function BookableTripRow({ trip, hasDivider }: { trip: SavedTrip; hasDivider: boolean }): ReactElement {
  const price = useTripPrice(trip);
  const isOnline = useIsOnline();
  // A second tap on the Done of a closing screen would land on Book.
  const isFocused = useIsFocused();
  const openTrip = useOpenSavedTrip(trip);
  const createMutation = useCreateBookingMutation();

  function bookTrip({ choice, fare }: TripPrice): void {
    const { campusId, pickup, dropOff, seatCount, isShared } = trip;
    playHaptic('impact');
    createMutation.mutate(
      { campusId, pickup, dropOff, seatCount, isShared, ...choice, expectedFarePesewas: fare.farePesewas },
      { onSuccess: (booking) => openBooking(booking.id) },
    );
  }

  function renderAction(): ReactElement {
    if (!price || price.shortfallPesewas > 0 || price.displacedCharges.length > 0) {
      return <Chip label="Review" accessibilityLabel={`Review the trip to ${trip.dropOff.name}`} onPress={openTrip} />;
    }
    const label = `Book · ${formatCedis(price.amountDuePesewas)}`;
    return (
      <TapGuard resetKey={String(isFocused)}>
        <Chip
          label={label}
          accessibilityLabel={`${label}, ${PAYMENT_METHOD_NAMES[price.choice.paymentMethod]}, to ${trip.dropOff.name}`}
          isDisabled={!isOnline}
          isLoading={createMutation.isPending}
          onPress={() => bookTrip(price)}
        />
      </TapGuard>
    );
  }

  return (
    <>
      <SavedTripRow trip={trip} action={renderAction()} hasDivider={hasDivider && !createMutation.error} />
      {createMutation.error && <Banner tone="danger" title={getErrorMessage(createMutation.error)} />}
    </>
  );
}
