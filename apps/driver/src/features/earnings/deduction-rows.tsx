import type { EarningsAmounts } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import type { ReactElement } from 'react';

/** What is taken off the paid fares. Amounts of 0 are omitted. */
export function DeductionRows({ amounts }: { amounts: EarningsAmounts }): ReactElement {
  const { commissionPesewas, refundedPesewas } = amounts;
  return (
    <>
      {commissionPesewas > 0 && <DetailRow label="Commission" value={formatCedis(-commissionPesewas)} />}
      {refundedPesewas > 0 && <DetailRow label="Refunded to riders" value={formatCedis(-refundedPesewas)} />}
    </>
  );
}
