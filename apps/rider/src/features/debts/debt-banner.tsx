import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { formatDebtSummary } from './format-debt';
import { useDebtsQuery } from './queries';

/** A disputed debt needs nothing from the rider, so it is left out. */
export function DebtBanner(): ReactElement | null {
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
