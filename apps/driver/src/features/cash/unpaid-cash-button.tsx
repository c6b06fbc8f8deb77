import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { type ReactElement, useState } from 'react';
import { useIsSendingAction } from '../driver-state/use-driver-state';
import { formatUnpaidCashEffect } from '../earnings/format-unpaid-cash-effect';
import { useCashAnswerMutation } from '../earnings/queries';
import { useUnansweredCollections } from './unanswered-collections';

export function UnpaidCashButton({ collection }: { collection: CashCollection }): ReactElement {
  const { bookingId, passengerName, cashDuePesewas, cashChargeIds } = collection;
  const [isConfirming, setIsConfirming] = useState(false);
  const isSending = useIsSendingAction();
  const { markAnswered } = useUnansweredCollections();
  const unpaidMutation = useCashAnswerMutation(bookingId, 'unpaid');

  function reportUnpaidCash(): void {
    markAnswered(bookingId);
    unpaidMutation.mutate(cashChargeIds);
  }

  return (
    <>
      <Button variant="secondary" label="Didn’t pay" isDisabled={isSending} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <MutationDialog
          title={`Report that ${passengerName} didn’t pay?`}
          message={formatUnpaidCashEffect(cashDuePesewas)}
          confirmLabel="Report as unpaid"
          cancelLabel="Go back"
          mutation={unpaidMutation}
          onConfirm={reportUnpaidCash}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
