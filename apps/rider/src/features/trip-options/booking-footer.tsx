import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { hasErrorCode, isTransientError } from '@campus-ride/client/errors/classify-error';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { QuoteResponse } from '@campus-ride/domain/bookings/trip-schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';
import { useCreateBookingMutation, type NewBooking } from '../bookings/use-create-booking-mutation';
import { DisplacedChargesBanner } from '../payments/displaced-charges-banner';
import type { TripPrice } from '../payments/price-trip';
import { PickupTimeBanner } from './pickup-time-banner';
import { ShortfallButton } from './shortfall-button';
import { priceDraft, type BookingDraft } from './use-booking-draft';

interface BookingFooterProps extends Pick<QuoteResponse, 'tariff' | 'roadClosureError'> {
  draft: BookingDraft;
}

export function BookingFooter({ draft, tariff, roadClosureError }: BookingFooterProps): ReactElement {
  const bookingMutation = useCreateBookingMutation();
  const isOnline = useIsOnline();
  const { isShort } = useLayout();
  const [submittedChoicesHash, setSubmittedChoicesHash] = useState<string>();
  const price = priceDraft(tariff, draft);
  const amountDue = formatCedis(price.amountDuePesewas);
  const refusal = draft.pickupTimeRefusal ?? (roadClosureError && new ApiError(roadClosureError, 'road is closed'));
  const isBlocked = !isOnline || refusal !== null;
  const isErrorShown = bookingMutation.isError && !isBlocked && submittedChoicesHash === hashChoices(draft);
  // After a success, the screen still receives taps while it closes.
  const isSubmitting = bookingMutation.isPending || bookingMutation.isSuccess;
  // After a lost response, the available balance may be low because this booking exists already.
  const hasShortfall = price.isTopUpRequired && !isSubmitting && !isTransientError(bookingMutation.error);
  // A short screen needs the note's height for the options, but a group's share must be explained.
  const isNoteShown = (draft.isGroup || !isShort) && !isBlocked && !isErrorShown;

  function bookTrip(): void {
    playHaptic('impact');
    setSubmittedChoicesHash(hashChoices(draft));
    bookingMutation.mutate(buildNewBooking(draft, price), { onSuccess: openNewBooking });
  }

  return (
    <>
      <ConnectionBanner detail="Reconnect to book." />
      {refusal && <PickupTimeBanner draft={draft} refusal={refusal} />}
      {isErrorShown && <BookingErrorBanner error={bookingMutation.error} request={bookingMutation.variables} />}
      {!isSubmitting && <DisplacedChargesBanner charges={price.displacedCharges} />}
      <TapGuard resetKey={hasShortfall ? 'shortfall' : 'book'}>
        {hasShortfall ? (
          <ShortfallButton
            price={price}
            isDisabled={isBlocked}
            onChangePayment={draft.setPaymentChoice}
            onPress={bookingMutation.reset}
          />
        ) : (
          <Button label={`Book · ${amountDue}`} isDisabled={isBlocked} isLoading={isSubmitting} onPress={bookTrip} />
        )}
      </TapGuard>
      {isNoteShown && (
        <Text variant="caption" color="textSecondary" align="center">
          {draft.isGroup ? `Your share of ${formatCedis(price.fare.farePesewas)}` : 'Fixed fare'}. Free to cancel before
          pickup.
        </Text>
      )}
    </>
  );
}

function hashChoices({ seatCount, isShared, scheduledFor, guest, invitees, paymentChoice }: BookingDraft): string {
  return hashKey([seatCount, isShared, scheduledFor, guest, invitees, paymentChoice]);
}

function buildNewBooking(draft: BookingDraft, { fare, choice }: TripPrice): NewBooking {
  const { campusId, pickup, dropOff, seatCount, isShared, guest } = draft;
  const scheduledFor = draft.scheduledFor?.toISOString() ?? null;
  return {
    campusId,
    pickup,
    dropOff,
    seatCount,
    isShared,
    guest,
    scheduledFor,
    inviteeIds: draft.invitees.map((invitee) => invitee.id),
    ...choice,
    expectedFarePesewas: fare.farePesewas,
  };
}

/** Closes the stop chooser and this screen first, so that going back from the booking returns to the tabs. */
function openNewBooking(booking: Booking): void {
  router.dismissTo('/');
  openBooking(booking.id);
}

function BookingErrorBanner({ error, request }: { error: Error; request: NewBooking }): ReactElement {
  const newFarePesewas = hasErrorCode(error, 'FARE_CHANGED') ? error.details.farePesewas : undefined;

  if (newFarePesewas === undefined) return <Banner tone="danger" title={getErrorMessage(error)} />;
  return (
    <Banner
      tone="warning"
      title={`The fare changed to ${formatCedis(newFarePesewas)}`}
      message={`It was ${formatCedis(request.expectedFarePesewas)}. Nothing is booked yet.`}
    />
  );
}
