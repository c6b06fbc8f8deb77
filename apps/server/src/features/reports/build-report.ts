import {
  moneyFiguresSchema,
  type MoneyFigures,
  type Report,
  type ReportPeriod,
  type RideFigures,
} from '@campus-ride/domain/console/reports';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { HOURS_PER_DAY } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import { listStoredStops } from '../campuses/queries.ts';
import { listMoneyReports } from './money-report.ts';
import { countCompletedBookings, listRideFigures } from './ride-figures.ts';

const NO_RIDES: RideFigures = {
  completedCount: 0,
  unservedCount: 0,
  cancelledCount: 0,
  medianWaitSeconds: null,
  p90WaitSeconds: null,
  scheduledCount: 0,
  onTimeCount: 0,
  pooledCount: 0,
  rideValuePesewas: 0,
};

const NO_MONEY: MoneyFigures = {
  farePesewas: 0,
  cashPesewas: 0,
  commissionPesewas: 0,
  passSalesPesewas: 0,
  passCostPesewas: 0,
  refundPesewas: 0,
  goodwillPesewas: 0,
  chargebackPesewas: 0,
  gatewayFeePesewas: 0,
};

function sumMoneyFigures(days: MoneyFigures[]): MoneyFigures {
  const totals = { ...NO_MONEY };
  for (const field of moneyFiguresSchema.keyof().options) {
    totals[field] = days.reduce((sum, day) => sum + day[field], 0);
  }
  return totals;
}

export async function buildReport(database: Database, campusId: string, period: ReportPeriod): Promise<Report> {
  const firstDay = convertToCampusTime(period.from);
  const dayCount = convertToCampusTime(period.to).diff(firstDay, 'day') + 1;
  const from = firstDay.toDate();
  const to = firstDay.add(dayCount, 'day').toDate();

  const [rideRows, moneyDays, previousCompletedCount, storedStops] = await Promise.all([
    listRideFigures(database, campusId, { from, to }),
    listMoneyReports(database, { campusIds: [campusId], startsAt: from, endsAt: to }),
    countCompletedBookings(database, campusId, { from: firstDay.subtract(dayCount, 'day').toDate(), to: from }),
    listStoredStops(database, campusId),
  ]);
  const rows = Object.groupBy(rideRows, ({ grouping }) => grouping);

  return {
    totals: { ...NO_RIDES, ...rows.total?.[0], ...sumMoneyFigures(moneyDays) },
    previousCompletedCount,
    days: Array.from({ length: dayCount }, (_, dayIndex) => {
      const date = firstDay.add(dayIndex, 'day').format('YYYY-MM-DD');
      const rides = rows.day?.find((row) => row.dayIndex === dayIndex) ?? NO_RIDES;
      return { ...rides, ...(moneyDays.find((day) => day.date === date) ?? NO_MONEY), date };
    }),
    hours: Array.from(
      { length: HOURS_PER_DAY },
      (_, hour) => rows.hour?.find((row) => row.hour === hour) ?? { ...NO_RIDES, hour },
    ),
    stops: (rows.stop ?? [])
      .map((row) => ({ ...row, name: storedStops.find(({ id }) => id === row.stopId)?.name ?? 'Not at a stop' }))
      .sort((first, second) => second.completedCount - first.completedCount || first.name.localeCompare(second.name)),
    demand: (rows.weekdayAndHour ?? []).map(({ weekday, hour, completedCount, unservedCount, cancelledCount }) => ({
      weekday,
      hour,
      requestCount: completedCount + unservedCount + cancelledCount,
    })),
  };
}
