import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import { freezeServer } from './freeze-server.ts';
import type { ProviderSimulator } from './provider-simulator.ts';
import type { SeededRandom } from './seeded-random.ts';
import type { ServerProcess } from './server-process.ts';
import type { Simulation } from './simulation.ts';

const FAULT_KINDS = ['databaseDisconnect', 'paymentOutage', 'smsOutage', 'processFreeze', 'processKill'] as const;
const MIN_RIDES_BETWEEN_FAULTS = 5;
const MAX_RIDES_BETWEEN_FAULTS = 20;
const OUTAGE_DURATION_MS = 3 * SECOND_MS;

/** A run of this length injects every kind: only a kill can postpone a fault, and it is the last kind. */
export const MIN_RIDE_COUNT = FAULT_KINDS.length * MAX_RIDES_BETWEEN_FAULTS;

interface FaultTargets {
  servers: ServerProcess[];
  providers: ProviderSimulator;
  simulation: Simulation;
}

/** Injects each kind of fault in turn, at seeded ride counts, while other requests are in progress. */
export class FaultInjector {
  readonly faultCounts = { databaseDisconnect: 0, paymentOutage: 0, smsOutage: 0, processFreeze: 0, processKill: 0 };
  readonly freezes: Awaited<ReturnType<typeof freezeServer>>[] = [];
  readonly #targets: FaultTargets;
  readonly #random: SeededRandom;
  #ridesUntilFault: number;
  #currentFreeze: Promise<unknown> | null = null;

  constructor(targets: FaultTargets, random: SeededRandom) {
    this.#targets = targets;
    this.#random = random;
    this.#ridesUntilFault = MIN_RIDES_BETWEEN_FAULTS;
  }

  async handleRideEnd() {
    // A second fault during a freeze could end it early.
    while (this.#currentFreeze) await this.#currentFreeze;

    const { servers, providers } = this.#targets;
    const runningServers = servers.filter(({ url }) => url !== null);
    this.#ridesUntilFault -= 1;
    if (this.#ridesUntilFault > 0 || runningServers.length === 0) return;

    this.#ridesUntilFault = this.#random.drawInteger(MIN_RIDES_BETWEEN_FAULTS, MAX_RIDES_BETWEEN_FAULTS);
    const server = this.#random.drawItem(runningServers);
    const kind = FAULT_KINDS.reduce((first, second) =>
      this.faultCounts[second] < this.faultCounts[first] ? second : first,
    );
    this.faultCounts[kind] += 1;

    if (kind === 'processKill') server.kill();
    if (kind === 'processFreeze') await this.#freezeServer(server);
    if (kind === 'databaseDisconnect') await this.#terminateConnections(server);
    if (kind === 'paymentOutage') providers.downUntilMs.payments = Date.now() + OUTAGE_DURATION_MS;
    if (kind === 'smsOutage') providers.downUntilMs.sms = Date.now() + OUTAGE_DURATION_MS;
  }

  async #freezeServer(server: ServerProcess) {
    const { simulation, providers } = this.#targets;
    const freeze = freezeServer(simulation, server, providers).finally(() => (this.#currentFreeze = null));
    this.#currentFreeze = freeze;
    this.freezes.push(await freeze);
  }

  /** Affects only the connections of `server` to this run's own database. */
  async #terminateConnections(server: ServerProcess) {
    await sql`
      select pg_terminate_backend(pid)
      from pg_stat_activity
      where datname = current_database() and application_name = ${server.applicationName}
    `.execute(this.#targets.simulation.context.database);
  }
}
