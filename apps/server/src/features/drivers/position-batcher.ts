import { carPositionSchema, type PositionReportResult } from '@campus-ride/domain/drivers/schemas';
import DataLoader from 'dataloader';
import type { CoreContext } from '../../context.ts';
import { defineTopic } from '../../realtime/topic.ts';
import { buildCarPosition } from './position-queries.ts';
import { savePositions, type PositionReport } from './save-positions.ts';

const BATCH_WINDOW_MS = 50;
const MAX_BATCH_SIZE = 500;

/** The event id is a driver id. */
export const driverPositionTopic = defineTopic('driverPosition', carPositionSchema);

async function processReports(
  context: CoreContext,
  reports: readonly PositionReport[],
): Promise<PositionReportResult[]> {
  const driverIds = reports.map((report) => report.driverId);
  const drivers = await context.database
    .selectFrom('drivers')
    .select(['userId', 'onDutySince', 'stateVersion'])
    .where('userId', 'in', driverIds)
    .execute();
  const resultByDriverId = new Map(
    drivers.map(({ userId, onDutySince, stateVersion }) => [userId, { isOnDuty: onDutySince !== null, stateVersion }]),
  );

  const onDutyReports = reports.filter((report) => resultByDriverId.get(report.driverId)?.isOnDuty);
  const positions = await savePositions(context.database, onDutyReports, context.clock.now());
  await Promise.all(
    positions.map((position) =>
      context.eventBus.publish(driverPositionTopic, position.driverId, buildCarPosition(position)),
    ),
  );

  return driverIds.map((driverId) => resultByDriverId.get(driverId) ?? { isOnDuty: false, stateVersion: 0 });
}

/** Reports that arrive within one window share a write and a NOTIFY. Each call resolves once its batch is stored. */
export function createPositionBatcher(context: CoreContext): (report: PositionReport) => Promise<PositionReportResult> {
  const loader = new DataLoader((reports: readonly PositionReport[]) => processReports(context, reports), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch): void => {
      setTimeout(dispatchBatch, BATCH_WINDOW_MS);
    },
  });
  return (report) => loader.load(report);
}
