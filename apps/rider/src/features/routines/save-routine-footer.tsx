import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useIsOnline } from '@campus-ride/client/query/use-is-online';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import type { ReactElement } from 'react';
import { useQuoteQuery } from '../bookings/queries';
import { priceTrip, type PaymentSources } from '../payments/price-trip';
import { useSaveRoutineMutation } from './queries';
import type { RoutineSettings, RoutineTrip } from './use-routine-draft';

interface SaveRoutineFooterProps {
  routineId: string;
  trip: RoutineTrip;
  settings: RoutineSettings;
  sources: PaymentSources;
  onSaved: () => void;
}

function findDisabledReason({ weekdays }: RoutineSettings, isOnline: boolean): string | undefined {
  if (!isOnline) return 'You’re offline. Saving needs a connection.';
  return weekdays.length === 0 ? 'Choose at least one day.' : undefined;
}

export function SaveRoutineFooter({
  routineId,
  trip,
  settings,
  sources,
  onSaved,
}: SaveRoutineFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const { data: quote, error: quoteError } = useQuoteQuery(trip);
  const saveMutation = useSaveRoutineMutation(routineId);
  const price = quote && priceTrip(quote.tariff, { ...settings, leadTimeMs: ROUTINE_LEAD_TIME_MS }, settings, sources);
  const error = saveMutation.error ?? quoteError;

  return (
    <>
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      <Button
        label={price ? `Save · ${formatCedis(price.amountDuePesewas)} a ride` : 'Save'}
        disabledReason={findDisabledReason(settings, isOnline)}
        isLoading={saveMutation.isPending}
        onPress={() => saveMutation.mutate({ ...settings, ...trip }, { onSuccess: onSaved })}
      />
    </>
  );
}
