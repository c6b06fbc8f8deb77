import {
  reportGroupingSchema,
  reportPeriodSchema,
  type ReportGrouping,
  type ReportPeriod,
} from '@campus-ride/domain/console/reports';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime, convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import type { CoreContext } from '../context.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { listProblemReports } from '../features/reports/booking-queries.ts';
import { buildReport } from '../features/reports/build-report.ts';
import { listDayReports } from '../features/reports/day-report.ts';
import { formatReportCsv } from '../features/reports/format-report-csv.ts';
import { listMoneyReports } from '../features/reports/money-report.ts';
import { formatContact } from './format-contact.ts';
import { formatTable } from './format-table.ts';
import { parseDateArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

const DEFAULT_PROBLEM_REPORT_DAY_COUNT = 7;

const MONEY_FIELD_BY_HEADER = {
  Fares: 'farePesewas',
  'In cash': 'cashPesewas',
  Commission: 'commissionPesewas',
  'Pass sales': 'passSalesPesewas',
  'Pass cost': 'passCostPesewas',
  Refunds: 'refundPesewas',
  Goodwill: 'goodwillPesewas',
  Chargebacks: 'chargebackPesewas',
  'Gateway fees': 'gatewayFeePesewas',
} as const;

interface ExportOptions extends ReportPeriod {
  by: ReportGrouping;
}

async function printDayReport({ database, clock }: CoreContext, date: Date | undefined): Promise<void> {
  const day = convertToCampusTime(date ?? clock.now()).startOf('day');
  const moneyReports = await listMoneyReports(database, { startsAt: day.toDate(), endsAt: day.add(1, 'day').toDate() });
  const rows = (await listDayReports(database, day.toDate())).map((report) => {
    const moneyReport = moneyReports.find(({ campusId }) => campusId === report.campusId);
    return [
      report.campusSlug,
      report.completedCount,
      report.cancelledCount,
      report.unservedCount,
      report.meanWaitSeconds,
      report.p95WaitSeconds,
      ...Object.values(MONEY_FIELD_BY_HEADER).map((field) => formatCedis(moneyReport?.[field] ?? 0)),
    ];
  });

  const countHeaders = ['Campus', 'Rides', 'Cancelled', 'Unserved', 'Mean wait (s)', 'p95 wait (s)'];
  console.log(day.format('dddd D MMMM YYYY'));
  console.log(formatTable([...countHeaders, ...Object.keys(MONEY_FIELD_BY_HEADER)], rows));
}

async function printProblemReports({ database, clock }: CoreContext, since: Date | undefined): Promise<void> {
  const now = clock.now();
  const defaultSince = convertToCampusTime(now).subtract(DEFAULT_PROBLEM_REPORT_DAY_COUNT, 'day').toDate();
  const rows = (await listProblemReports(database, since ?? defaultSince)).map((report) => [
    formatDayAndTime(report.createdAt, now),
    report.category,
    report.bookingId,
    formatContact(report.riderName, report.riderPhone),
    formatContact(report.driverName, report.driverPhone),
    report.description,
  ]);
  console.log(formatTable(['Reported', 'Category', 'Booking', 'Rider', 'Driver', 'Description'], rows));
}

async function printReportCsv({ database }: CoreContext, slug: string, options: ExportOptions): Promise<void> {
  const { data: period, error } = reportPeriodSchema.safeParse(options);
  if (error) throw new Error(z.prettifyError(error));
  const campus = await getCampusBySlug(database, slug);
  console.log(formatReportCsv(await buildReport(database, campus.id, period), options.by).trimEnd());
}

export function addReportCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('export')
    .description("print a CSV of a campus's rides, waits, punctuality, pooling and money")
    .argument('<slug>', 'campus slug')
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'last day, inclusive')
    .addOption(new Option('--by <grouping>', 'one row for each').choices(reportGroupingSchema.options).default('day'))
    .action((slug: string, options: ExportOptions) =>
      runWithContext((context) => printReportCsv(context, slug, options)),
    );

  group
    .command('day')
    .description("print each campus's rides, waits, unserved requests and money for one day")
    .argument('[date]', 'YYYY-MM-DD; defaults to today', parseDateArgument)
    .action((date: Date | undefined) => runWithContext((context) => printDayReport(context, date)));

  group
    .command('problems')
    .description('list the problems and lost items that riders reported, newest first')
    .option('--since <date>', `YYYY-MM-DD; defaults to ${DEFAULT_PROBLEM_REPORT_DAY_COUNT} days ago`, parseDateArgument)
    .action((options: { since?: Date }) => runWithContext((context) => printProblemReports(context, options.since)));
}
