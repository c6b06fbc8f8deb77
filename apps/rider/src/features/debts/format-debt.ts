import type { Debt } from '@campus-ride/domain/debts/schemas';

export function formatDebtSubject({ destinationName }: Debt): string {
  return destinationName === null ? 'Reversed payment' : `Unpaid ride to ${destinationName}`;
}

/** Describes what the total of `debts` is for. */
export function formatDebtSummary(debts: Debt[]): string {
  const [firstDebt] = debts;
  return firstDebt && debts.length === 1 ? formatDebtSubject(firstDebt) : `${debts.length} unpaid amounts`;
}

export function formatDebtExplanation({ bookingId, isDisputed, canDispute }: Debt): string {
  if (isDisputed) return 'You disputed this. The operator is checking it, and it doesn’t count against you meanwhile.';
  if (!canDispute) return 'The operator looked into your dispute, and the amount is still due.';
  if (bookingId) return 'Your driver says the cash wasn’t paid.';
  return 'This payment went back to the mobile money account after you had spent part of it.';
}
