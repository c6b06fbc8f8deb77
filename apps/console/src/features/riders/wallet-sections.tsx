import type { RiderDetails } from '@campus-ride/domain/console/riders';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import { Button, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';
import { Section } from '../../components/section';
import { StatusBadge } from '../../components/status-badge';
import { useIsAdmin } from '../../session/session-context';
import { describePaymentStatus } from '../money/payment-outcome';
import { DebtDialog, PassRefundDialog, type Debt, type PassPurchase } from './balance-dialogs';

export function WalletActivitySection({ walletActivity }: RiderDetails): ReactElement {
  return (
    <Section title="Latest wallet activity" description={walletActivity.length === 0 && 'None yet.'}>
      <RowList label="Latest wallet activity">
        {walletActivity.map(({ id, label, amountPesewas, bookingId, createdAt }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={formatTimestamp(createdAt)}
            path={bookingId ? `/rides/${bookingId}` : undefined}
            trailing={
              <Text fw={600} c={amountPesewas > 0 ? 'primary' : undefined}>
                {amountPesewas > 0 && '+'}
                {formatCedis(amountPesewas)}
              </Text>
            }
          />
        ))}
      </RowList>
    </Section>
  );
}

export function PaymentsSection({ payments }: RiderDetails): ReactElement {
  return (
    <Section title="Mobile money payments" description={payments.length === 0 && 'None yet.'}>
      <RowList label="Mobile money payments">
        {payments.map(({ id, supportReference, amountPesewas, createdAt, ...outcome }) => (
          <ListRow
            key={id}
            title={formatCedis(amountPesewas)}
            subtitle={`${formatTimestamp(createdAt)} · ${supportReference}`}
            trailing={<StatusBadge {...describePaymentStatus(outcome)} />}
          />
        ))}
      </RowList>
    </Section>
  );
}

function describeRemainder({ isWithdrawn, unusedPesewas, ridesLeft, expiresAt }: PassPurchase): string {
  if (isWithdrawn) return 'Withdrawn';
  if (unusedPesewas === 0) return 'Used up';
  return expiresAt ? `Until ${formatDateAndTime(expiresAt)}` : `${formatCount(ridesLeft ?? 0, 'ride')} left`;
}

export function PassesSection({ passPurchases }: RiderDetails): ReactElement {
  const isAdmin = useIsAdmin();
  const [selectedPurchase, setSelectedPurchase] = useState<PassPurchase | null>(null);

  return (
    <Section title="Passes" description={passPurchases.length === 0 && 'None bought.'}>
      <RowList label="Passes">
        {passPurchases.map((purchase) => (
          <ListRow
            key={purchase.id}
            title={purchase.name}
            subtitle={`${formatTimestamp(purchase.createdAt)} · ${describeRemainder(purchase)}`}
            trailing={
              isAdmin &&
              !purchase.isWithdrawn && (
                <Button variant="default" onClick={() => setSelectedPurchase(purchase)}>
                  Refund
                </Button>
              )
            }
          />
        ))}
      </RowList>
      {selectedPurchase && <PassRefundDialog purchase={selectedPurchase} onClose={() => setSelectedPurchase(null)} />}
    </Section>
  );
}

export function DebtsSection({ debts }: RiderDetails): ReactElement {
  const isAdmin = useIsAdmin();
  const [selectedDebt, setSelectedDebt] = useState<Debt | null>(null);

  return (
    <Section title="Debts">
      <RowList label="Debts">
        {debts.map((debt) => (
          <ListRow
            key={debt.id}
            title={`${formatCedis(debt.amountPesewas)} ${debt.bookingId ? 'in unpaid cash' : 'from a reversed payment'}`}
            subtitle={`${formatTimestamp(debt.createdAt)} · ${debt.supportReference}${debt.isDisputed ? ' · disputed' : ''}`}
            path={debt.bookingId ? `/rides/${debt.bookingId}` : undefined}
            trailing={
              isAdmin && (
                <Button variant="default" onClick={() => setSelectedDebt(debt)}>
                  Resolve
                </Button>
              )
            }
          />
        ))}
      </RowList>
      {selectedDebt && <DebtDialog debt={selectedDebt} onClose={() => setSelectedDebt(null)} />}
    </Section>
  );
}
