import type { PaymentOutcome } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Status } from '../../components/status-badge';

export function describePaymentStatus({ status, isDisputed, paidPesewas, returnedPesewas }: PaymentOutcome): Status {
  if (isDisputed) return { label: 'Disputed', tone: 'danger' };
  if (returnedPesewas > 0) return { label: `${formatCedis(returnedPesewas)} returned`, tone: 'warning' };
  if (status === 'mismatched') {
    return {
      label:
        paidPesewas === null ? 'Other currency: refund at Paystack' : `${formatCedis(paidPesewas)} paid, not credited`,
      tone: 'danger',
    };
  }
  if (status === 'succeeded') return { label: 'Paid', tone: 'primary' };
  return status === 'declined' ? { label: 'Declined' } : { label: 'Pending', tone: 'warning' };
}

export function getCreditablePesewas({ status, isDisputed, paidPesewas, returnedPesewas }: PaymentOutcome): number {
  return status === 'mismatched' && !isDisputed ? (paidPesewas ?? 0) - returnedPesewas : 0;
}
