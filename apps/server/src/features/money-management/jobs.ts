import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { z } from 'zod';
import type { CoreContext } from '../../context.ts';
import { defineJob } from '../../jobs/job-definition.ts';
import { defineScheduledWorker, defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { runLedgerAudit } from './ledger-audits.ts';

const DAILY_AUDIT_HOUR = 4;

export const auditLedgerJob = defineJob({ name: 'audit-ledger', payloadSchema: z.object({}), isSingleton: true });

async function handleAuditJob(context: CoreContext): Promise<void> {
  const violations = await runLedgerAudit(context);
  if (violations.length > 0) context.logger.error({ violationCount: violations.length }, 'ledger audit failed');
}

export const ledgerAuditWorkers: JobWorker[] = [
  defineWorker(auditLedgerJob, handleAuditJob),
  defineScheduledWorker('audit-ledger-daily', `5 ${DAILY_AUDIT_HOUR} * * *`, async (context) => {
    // An occurrence that an outage delayed must not scan the whole ledger while the service recovers.
    if (convertToCampusTime(context.clock.now()).hour() === DAILY_AUDIT_HOUR) await handleAuditJob(context);
  }),
];
