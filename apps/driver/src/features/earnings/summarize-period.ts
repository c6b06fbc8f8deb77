import type { Earnings, EarningsPeriod, EarningsAmounts } from '@campus-ride/domain/earnings/schemas';
import { sumEarnings, calculateEarnedPesewas } from '@campus-ride/domain/earnings/sum-earnings';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';

interface PeriodSummary extends EarningsAmounts {
  /** For example `Mon 11 Jan`, `11–17 Jan` or `28 Dec – 3 Jan`. */
  dateLabel: string;
  tripCount: number;
  totalPesewas: number;
}

function formatDateRange(firstDate: string, lastDate: string): string {
  const first = convertToCampusTime(firstDate);
  const last = convertToCampusTime(lastDate);
  if (first.isSame(last, 'day')) return first.format('ddd D MMM');
  if (first.isSame(last, 'month')) return `${first.format('D')}–${last.format('D MMM')}`;
  return `${first.format('D MMM')} – ${last.format('D MMM')}`;
}

export function summarizePeriod({ today, days }: Earnings, period: EarningsPeriod): PeriodSummary {
  const periodDays = period === 'week' ? days : days.filter((day) => day.date === today);
  const totals = sumEarnings(periodDays);
  const dateLabel = formatDateRange(periodDays[0]?.date ?? today, periodDays.at(-1)?.date ?? today);
  const tripCount = periodDays.reduce((sum, day) => sum + day.tripCount, 0);
  return { ...totals, dateLabel, tripCount, totalPesewas: calculateEarnedPesewas(totals) };
}
