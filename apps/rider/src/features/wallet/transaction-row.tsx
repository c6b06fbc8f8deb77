import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDay, formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { getMobileMoneyName } from '@campus-ride/domain/wallet/mobile-money-network';
import type { WalletTransaction } from '@campus-ride/domain/wallet/schemas';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CarFront from 'lucide-react-native/icons/car-front';
import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';

const TRANSACTION_ICONS = {
  topUp: ArrowDownLeft,
  fare: CarFront,
  passPurchase: Ticket,
  refund: Undo2,
  goodwill: Gift,
  chargeback: Undo2,
  debtPayment: Wallet,
  unknown: Wallet,
};

interface TransactionRowProps {
  transaction: WalletTransaction;
  now: Date;
  hasDivider: boolean;
}

export function TransactionRow({ transaction, now, hasDivider }: TransactionRowProps): ReactElement {
  const { type, description, bookingId } = transaction;
  const { detail, amount } = describeTransaction(transaction, now);
  const subtitle = transaction.supportReference ? `${detail} · ${transaction.supportReference}` : detail;
  const isCredit = transaction.amountPesewas > 0;

  return (
    <ListRow
      hasDivider={hasDivider}
      icon={TRANSACTION_ICONS[type]}
      iconTone={isCredit ? 'primary' : 'neutral'}
      title={description}
      subtitle={subtitle}
      trailing={
        amount !== null && (
          <Text variant="label" color={isCredit ? 'primary' : 'text'}>
            {amount}
          </Text>
        )
      }
      accessibilityLabel={[description, subtitle, amount].filter(Boolean).join(', ')}
      onPress={bookingId ? (): void => openBooking(bookingId) : undefined}
    />
  );
}

function describeTransaction(transaction: WalletTransaction, now: Date): { detail: string; amount: string | null } {
  const { type, network, amountPesewas, createdAt } = transaction;
  // The amount column lists changes to the balance, which a purchase by mobile money is not.
  if (type === 'passPurchase' && network) {
    return {
      detail: `${formatDay(createdAt, now)} · Paid ${formatCedis(-amountPesewas)} by ${getMobileMoneyName(network)}`,
      amount: null,
    };
  }
  return {
    detail: formatDayAndTime(createdAt, now),
    amount: `${amountPesewas > 0 ? '+' : ''}${formatCedis(amountPesewas)}`,
  };
}
