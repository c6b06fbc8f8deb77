import { carPositionSchema, type PositionReportResult } from '@campus-ride/domain/drivers/schemas';
import DataLoader from 'dataloader';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import { defineTopic } from '../../realtime/topic.ts';
import { isOnAnotherDevice } from './duty-session.ts';
import { buildCarPosition } from './position-queries.ts';
import { savePositions, type PositionReport } from './save-positions.ts';

const BATCH_WINDOW_MS = 50;
const MAX_BATCH_SIZE = 500;

/** The event id is a driver id. */
export const driverPositionTopic = defineTopic('driverPosition', carPositionSchema);

interface SessionReport extends PositionReport {
  sessionId: string;
}

/** Makes the reporting session the duty session of a driver who has none, as after a sign-out on duty. */
async function claimDutySession(database: Database, { driverId, sessionId }: SessionReport): Promise<void> {
  await database
    .updateTable('drivers')
    .set((builder) => ({ dutySessionId: sessionId, stateVersion: builder('stateVersion', '+', 1) }))
    .where('userId', '=', driverId)
    .where('dutySessionId', 'is', null)
    .execute();
}

async function processReports(
  context: CoreContext,
  reports: readonly SessionReport[],
): Promise<PositionReportResult[]> {
  const driverIds = reports.map((report) => report.driverId);
  const drivers = await context.database
    .selectFrom('drivers')
    .select(['userId', 'onDutySince', 'dutySessionId', 'stateVersion'])
    .where('userId', 'in', driverIds)
    .execute();
  const driverById = new Map(drivers.map((driver) => [driver.userId, driver]));

  function getResult({ driverId, sessionId }: SessionReport): PositionReportResult {
    const driver = driverById.get(driverId);
    if (!driver) return { isOnDuty: false, stateVersion: 0 };
    const isOnDuty = driver.onDutySince !== null && !isOnAnotherDevice(driver, sessionId);
    return { isOnDuty, stateVersion: driver.stateVersion };
  }

  const onDutyReports = reports.filter((report) => getResult(report).isOnDuty);
  for (const report of onDutyReports) {
    if (driverById.get(report.driverId)?.dutySessionId === null) await claimDutySession(context.database, report);
  }
  const positions = await savePositions(context.database, onDutyReports, context.clock.now());
  await Promise.all(
    positions.map((position) =>
      context.eventBus.publish(driverPositionTopic, position.driverId, buildCarPosition(position)),
    ),
  );

  return reports.map(getResult);
}

/** Reports that arrive within one window share a write and a NOTIFY. Each call resolves once its batch is stored. */
export function createPositionBatcher(context: CoreContext): (report: SessionReport) => Promise<PositionReportResult> {
  const loader = new DataLoader((reports: readonly SessionReport[]) => processReports(context, reports), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch): void => {
      setTimeout(dispatchBatch, BATCH_WINDOW_MS);
    },
  });
  return (report) => loader.load(report);
}
