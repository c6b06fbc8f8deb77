import {
  calculateRideShares,
  type MoneyFigures,
  type Report,
  type ReportGrouping,
  type RideFigures,
} from '@campus-ride/domain/console/reports';
import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { formatCsv, type CsvCell } from '../../output-files/format-csv.ts';

const RIDE_CELL_GETTERS: Record<string, (figures: RideFigures) => CsvCell> = {
  rides: (figures) => figures.completedCount,
  no_driver: (figures) => figures.unservedCount,
  cancelled: (figures) => figures.cancelledCount,
  served_percent: (figures) => calculateRideShares(figures).servedPercent,
  median_wait_seconds: (figures) => figures.medianWaitSeconds,
  p90_wait_seconds: (figures) => figures.p90WaitSeconds,
  booked_ahead: (figures) => figures.scheduledCount,
  on_time_percent: (figures) => calculateRideShares(figures).onTimePercent,
  shared_car_percent: (figures) => calculateRideShares(figures).pooledPercent,
  ride_value_ghs: (figures) => figures.rideValuePesewas / PESEWAS_PER_CEDI,
};

const MONEY_FIELD_BY_HEADER: Record<string, keyof MoneyFigures> = {
  fares_paid_ghs: 'farePesewas',
  paid_in_cash_ghs: 'cashPesewas',
  commission_ghs: 'commissionPesewas',
  pass_sales_ghs: 'passSalesPesewas',
  pass_cost_ghs: 'passCostPesewas',
  refunds_ghs: 'refundPesewas',
  goodwill_ghs: 'goodwillPesewas',
  chargebacks_ghs: 'chargebackPesewas',
  gateway_fees_ghs: 'gatewayFeePesewas',
};

function listRideCells(figures: RideFigures): CsvCell[] {
  return Object.values(RIDE_CELL_GETTERS).map((getCell) => getCell(figures));
}

function listMoneyCells(figures: MoneyFigures): CsvCell[] {
  return Object.values(MONEY_FIELD_BY_HEADER).map((field) => figures[field] / PESEWAS_PER_CEDI);
}

/** Pass sales and fees belong to no pickup, so only the rows by day have the ledger's columns. */
export function formatReportCsv({ days, hours, stops }: Report, grouping: ReportGrouping): string {
  const rideHeaders = Object.keys(RIDE_CELL_GETTERS);

  switch (grouping) {
    case 'day':
      return formatCsv(
        ['date', ...rideHeaders, ...Object.keys(MONEY_FIELD_BY_HEADER)],
        days.map((day) => [day.date, ...listRideCells(day), ...listMoneyCells(day)]),
      );
    case 'hour':
      return formatCsv(
        ['hour', ...rideHeaders],
        hours.map((row) => [row.hour, ...listRideCells(row)]),
      );
    case 'stop':
      return formatCsv(
        ['stop', ...rideHeaders],
        stops.map((row) => [row.name, ...listRideCells(row)]),
      );
  }
}
