import type { CorrectionView } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { ReactElement } from 'react';
import { formatTimestamp } from './format-timestamp';
import { ListRow, RowList } from './list-row';

const KIND_LABELS: Record<CorrectionView['kind'], string> = {
  fareRefund: 'Fare refund',
  goodwill: 'Goodwill credit',
  passRefund: 'Pass refund',
  paymentCredit: 'Payment credit',
};

export function CorrectionList({ corrections }: { corrections: CorrectionView[] }): ReactElement {
  return (
    <RowList label="Refunds and credits">
      {corrections.map(({ id, userId, kind, amountPesewas, isBorneByDriver, reason, createdAt }) => (
        <ListRow
          key={id + userId}
          title={isBorneByDriver ? `${KIND_LABELS[kind]}, from the driver’s balance` : KIND_LABELS[kind]}
          subtitle={[formatTimestamp(createdAt), reason].filter(Boolean).join(' · ')}
          trailing={formatCedis(amountPesewas)}
        />
      ))}
    </RowList>
  );
}
