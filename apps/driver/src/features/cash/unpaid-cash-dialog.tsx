import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import type { ReactElement } from 'react';
import { formatPayerName } from '../driver-state/format-payer-name';
import { formatUnpaidCashEffect } from '../earnings/format-unpaid-cash-effect';
import { useCashOutcomeMutation } from '../earnings/queries';
import { useUnansweredCollections } from './unanswered-collections';

interface UnpaidCashDialogProps {
  collection: CashCollection;
  onClose: () => void;
}

export function UnpaidCashDialog({ collection, onClose }: UnpaidCashDialogProps): ReactElement {
  const { bookingId, cashDuePesewas, cashChargeIds } = collection;
  const { markAnswered } = useUnansweredCollections();
  const unpaidMutation = useCashOutcomeMutation(bookingId, 'unpaid');

  function reportUnpaidCash(): void {
    markAnswered(bookingId);
    unpaidMutation.mutate(cashChargeIds);
  }

  return (
    <MutationDialog
      title={`Report that ${formatPayerName(collection)} didn’t pay?`}
      message={formatUnpaidCashEffect(cashDuePesewas)}
      confirmLabel="Report as unpaid"
      cancelLabel="Go back"
      mutation={unpaidMutation}
      onConfirm={reportUnpaidCash}
      onCancel={onClose}
    />
  );
}
