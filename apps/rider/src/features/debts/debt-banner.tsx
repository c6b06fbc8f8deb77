import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useWalletQuery } from '../payments/wallet-queries';
import { formatDebtSummary } from './format-debt';
import { useDebtsQuery } from './queries';

/** Few riders have a debt, so the list is requested only when the wallet reports one. */
export function DebtBanner(): ReactElement | null {
  return useWalletQuery().data?.hasDebts ? <UndisputedDebtBanner /> : null;
}

/** A disputed debt needs nothing from the rider, so it is left out. */
function UndisputedDebtBanner(): ReactElement | null {
  const debtList = useDebtsQuery().data;
  const debts = debtList?.debts.filter(({ isDisputed }) => !isDisputed) ?? [];
  if (debts.length === 0) return null;

  return (
    <ActionBanner
      icon={CircleAlert}
      tone={debtList?.isBookingBlocked ? 'danger' : 'warning'}
      title={`You owe ${formatCedis(sumAmounts(debts))}`}
      message={debtList?.isBookingBlocked ? 'Pay or dispute it to book again' : formatDebtSummary(debts)}
      actionLabel="Review"
      onPress={() => router.navigate('/debts')}
    />
  );
}
