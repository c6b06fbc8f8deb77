import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import {
  ROUTINE_LEAD_TIME_MS,
  type BookedRideAction,
  type Routine,
  type RoutineRequest,
} from '@campus-ride/domain/routines/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useQuoteQuery } from '../bookings/queries';
import { priceTrip, type PaymentSources, type TripPrice } from '../payments/price-trip';
import { BookedRideDialog, listBookedRideTimes } from './booked-ride-dialog';
import type { RoutineSettings, RoutineTrip } from './use-routine-draft';

interface SaveRoutineFooterProps {
  saveMutation: UseMutationResult<Routine, Error, RoutineRequest>;
  trip: RoutineTrip;
  settings: RoutineSettings;
  sources: PaymentSources;
  onSaved: (routine: Routine) => void;
}

function findDisabledReason({ weekdays }: RoutineSettings, isOnline: boolean): string | undefined {
  if (!isOnline) return 'You’re offline. Saving needs a connection.';
  return weekdays.length === 0 ? 'Choose at least one day.' : undefined;
}

function isBalanceTooLow({ choice, amountDuePesewas }: TripPrice, { wallet }: PaymentSources): boolean {
  return getRemainderMethod(choice) === 'wallet' && wallet !== null && wallet.balancePesewas < amountDuePesewas;
}

export function SaveRoutineFooter({
  saveMutation,
  trip,
  settings,
  sources,
  onSaved,
}: SaveRoutineFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const { hasMobileMoney } = useFeatures();
  const { data, isPlaceholderData, error: quoteError } = useQuoteQuery({ ...trip, isRoutine: true });
  const quote = isPlaceholderData ? undefined : data;
  const price = quote && priceTrip(quote.tariff, { ...settings, leadTimeMs: ROUTINE_LEAD_TIME_MS }, settings, sources);
  const error = saveMutation.error ?? quoteError;
  const bookedRideTimesMs = listBookedRideTimes(error);

  function saveRoutine(bookedRideAction?: BookedRideAction): void {
    saveMutation.mutate({ ...settings, ...trip, bookedRideAction }, { onSuccess: onSaved });
  }

  return (
    <>
      {bookedRideTimesMs.length > 0 ? (
        <BookedRideDialog
          change="Save"
          rideTimesMs={bookedRideTimesMs}
          onSelect={saveRoutine}
          onClose={saveMutation.reset}
        />
      ) : (
        error && <Banner tone="danger" title={getErrorMessage(error)} />
      )}
      {price && !error && isBalanceTooLow(price, sources) && (
        <Banner
          tone="warning"
          title={
            hasMobileMoney
              ? 'Your wallet balance is too low. Top up, or you’ll pay in cash.'
              : 'Your wallet balance is too low, so you’ll pay in cash.'
          }
        />
      )}
      <Button
        label={price ? `Save · ${formatCedis(price.amountDuePesewas)} a ride` : 'Save'}
        disabledReason={findDisabledReason(settings, isOnline)}
        isLoading={saveMutation.isPending}
        onPress={() => saveRoutine()}
      />
    </>
  );
}
