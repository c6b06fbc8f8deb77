import {
  exportReportEndpoint,
  getReportEndpoint,
  reportGroupingSchema,
  reportPeriodSchema,
  type Report,
  type ReportGrouping,
  type ReportPeriod,
} from '@campus-ride/domain/console/reports';
import { Button, Menu } from '@mantine/core';
import { Download, Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { requestApi } from '../../api/request-api';
import { useApiQuery } from '../../api/use-api-query';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { useCsvDownload } from '../../components/use-csv-download';
import { useCampus } from '../../session/session-context';
import { BreakdownTable } from './breakdown-table';
import { DailyRidesChart } from './daily-rides-chart';
import { DemandHeatmap } from './demand-heatmap';
import { buildRecentPeriod, PeriodPicker } from './period-picker';
import { MoneyTotals, RideTotals } from './report-totals';
import classes from './reports.module.css';
import { UnservedStops } from './unserved-stops';

const DEFAULT_DAY_COUNT = 30;

function DownloadMenu({ period }: { period: ReportPeriod }): ReactElement {
  const params = { campusId: useCampus().id };
  const download = useCsvDownload();

  function downloadReport(by: ReportGrouping): void {
    download.mutate({
      fileName: `rides-by-${by}-${period.from}-to-${period.to}.csv`,
      fetchCsv: () => requestApi(exportReportEndpoint, { params, querystring: { ...period, by } }),
    });
  }

  return (
    <Menu>
      <Menu.Target>
        <Button
          variant="default"
          className={classes.screenOnly}
          leftSection={<Download size={16} />}
          loading={download.isPending}
        >
          Download CSV
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {reportGroupingSchema.options.map((grouping) => (
          <Menu.Item key={grouping} onClick={() => downloadReport(grouping)}>
            By {grouping}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

function ReportSections({ report }: { report: Report }): ReactElement {
  return (
    <>
      <RideTotals report={report} />
      <DailyRidesChart days={report.days} />
      <div className={classes.chartColumns}>
        <DemandHeatmap demand={report.demand} />
        <UnservedStops stops={report.stops} />
      </div>
      <MoneyTotals totals={report.totals} />
      <BreakdownTable report={report} />
    </>
  );
}

export function ReportsPage(): ReactElement {
  const campus = useCampus();
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(searchParams);
  const period = reportPeriodSchema.safeParse(filters).data ?? buildRecentPeriod(DEFAULT_DAY_COUNT);
  const reportQuery = useApiQuery(getReportEndpoint, { params: { campusId: campus.id }, querystring: period });

  const actions = (
    <>
      <PeriodPicker period={period} onChange={(selectedPeriod) => setSearchParams({ ...filters, ...selectedPeriod })} />
      <DownloadMenu period={period} />
      <Button
        variant="default"
        className={classes.screenOnly}
        visibleFrom="sm"
        leftSection={<Printer size={16} />}
        onClick={() => print()}
      >
        Print
      </Button>
    </>
  );

  return (
    <Page title="Reports" subtitle={campus.name} actions={actions}>
      <QueryState query={reportQuery}>{(report) => <ReportSections report={report} />}</QueryState>
    </Page>
  );
}
