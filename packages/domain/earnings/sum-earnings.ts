import type { EarningsDay } from './schemas.ts';

export function sumEarnings(days: readonly EarningsDay[]): Omit<EarningsDay, 'date'> {
  return {
    tripCount: days.reduce((sum, day) => sum + day.tripCount, 0),
    cashPesewas: days.reduce((sum, day) => sum + day.cashPesewas, 0),
    cashlessPesewas: days.reduce((sum, day) => sum + day.cashlessPesewas, 0),
  };
}
