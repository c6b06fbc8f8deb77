import { formatCedis } from '@campus-ride/domain/money/format-cedis';

interface BalanceDescription {
  label: string;
  /** Without a sign, since `label` says who owes it. */
  amount: string;
  explanation: string;
}

export function describeBalance(balancePesewas: number): BalanceDescription {
  const amount = formatCedis(Math.abs(balancePesewas));
  if (balancePesewas < 0) {
    return { label: 'You owe the operator', amount, explanation: 'Your next wallet and pass rides pay this off.' };
  }
  return { label: 'Your balance', amount, explanation: 'Earnings, less commission, cash you kept and payouts.' };
}
