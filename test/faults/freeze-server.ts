import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { ProviderSimulator } from './provider-simulator.ts';
import { sendSos } from './send-sos.ts';
import type { ServerProcess } from './server-process.ts';
import type { Simulation } from './simulation.ts';

const MAX_FREEZE_ATTEMPT_COUNT = 500;
const POLLING_INTERVAL_MS = 20;
// Only a failing run waits this long.
const MAX_FREEZE_DURATION_MS = 2 * MINUTE_MS;

async function holdsCampusLock({ context, campusId }: Simulation, server: ServerProcess) {
  const { rows } = await sql`
    select from pg_locks join pg_stat_activity using (pid)
    where datname = current_database() and application_name = ${server.applicationName}
      and locktype = 'advisory' and granted
      and (classid::bigint << 32 | objid::bigint) = hashtextextended(${`campus:${campusId}`}, 0)
  `.execute(context.database);
  return rows.length > 0;
}

/** Resolves to whether `server` holds the lock. The run's last rides may take it no more. */
async function freezeInCampusLock(simulation: Simulation, server: ServerProcess) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    server.freeze();
    await setTimeout(POLLING_INTERVAL_MS);
    if (await holdsCampusLock(simulation, server)) return true;
    if (attemptCount === MAX_FREEZE_ATTEMPT_COUNT) return false;
    server.resume();
    await setTimeout(POLLING_INTERVAL_MS);
  }
}

/**
 * Stops `server` with SIGSTOP, takes SMS down and has every active rider press SOS. Resumes both when each SOS is
 * accepted and PostgreSQL has released the lock, and returns what was still outstanding at that moment.
 */
export async function freezeServer(simulation: Simulation, server: ServerProcess, providers: ProviderSimulator) {
  const hadCampusLock = await freezeInCampusLock(simulation, server);
  const deadlineMs = Date.now() + MAX_FREEZE_DURATION_MS;
  providers.downUntilMs.sms = deadlineMs;
  const presses = [...simulation.activeRiders].map((rider) => sendSos(simulation, rider, null));

  while (
    Date.now() < deadlineMs &&
    (simulation.pendingSosIds.size > 0 || (await holdsCampusLock(simulation, server)))
  ) {
    await setTimeout(10 * POLLING_INTERVAL_MS);
  }
  const hasTimedOut = Date.now() >= deadlineMs;
  const unacceptedSosIds = hasTimedOut ? [...simulation.pendingSosIds] : [];
  const keptCampusLock = await holdsCampusLock(simulation, server);

  server.resume();
  providers.downUntilMs.sms = 0;
  await Promise.all(presses);
  return { hadCampusLock, keptCampusLock, sosCount: presses.length, unacceptedSosIds };
}
