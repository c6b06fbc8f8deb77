import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { canReportUnpaidCash } from '@campus-ride/domain/debts/can-report-unpaid-cash';
import type { EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { type ReactElement, useState } from 'react';
import { formatUnpaidCashEffect } from './format-unpaid-cash-effect';
import { useCashOutcomeMutation } from './queries';

export function TripCashActions({ trip, now }: { trip: EarningsTrip; now: Date }): ReactElement {
  const [isConfirmingUnpaid, setIsConfirmingUnpaid] = useState(false);
  const receivedMutation = useCashOutcomeMutation(trip.id, 'received');
  const { unconfirmedCashPesewas, unpaidCashPesewas, unconfirmedChargeIds, unpaidChargeIds } = trip;
  const canReport = unconfirmedCashPesewas > 0 && canReportUnpaidCash(trip.completedAt, now);

  if (canReport && isConfirmingUnpaid) {
    return <UnpaidCashConfirmation trip={trip} onCancel={() => setIsConfirmingUnpaid(false)} />;
  }

  return (
    <>
      {receivedMutation.error && <Banner tone="danger" title={getErrorMessage(receivedMutation.error)} />}
      <Button
        label={`Received ${formatCedis(unconfirmedCashPesewas + unpaidCashPesewas)}`}
        isLoading={receivedMutation.isPending}
        onPress={() => receivedMutation.mutate([...unconfirmedChargeIds, ...unpaidChargeIds])}
      />
      {canReport && (
        <Button
          variant="secondary"
          label="Didn’t pay"
          isDisabled={receivedMutation.isPending}
          onPress={() => setIsConfirmingUnpaid(true)}
        />
      )}
    </>
  );
}

function UnpaidCashConfirmation({ trip, onCancel }: { trip: EarningsTrip; onCancel: () => void }): ReactElement {
  const unpaidMutation = useCashOutcomeMutation(trip.id, 'unpaid');

  return (
    <>
      <Text color="textSecondary">{formatUnpaidCashEffect(trip.unconfirmedCashPesewas)}</Text>
      {unpaidMutation.error && <Banner tone="danger" title={getErrorMessage(unpaidMutation.error)} />}
      <Button
        variant="danger"
        label="Report as unpaid"
        isLoading={unpaidMutation.isPending}
        onPress={() => unpaidMutation.mutate(trip.unconfirmedChargeIds)}
      />
      <Button variant="secondary" label="Go back" isDisabled={unpaidMutation.isPending} onPress={onCancel} />
    </>
  );
}
