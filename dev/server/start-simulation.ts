import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '@campus-ride/server/context';

const STEP_INTERVAL_MS = SECOND_MS;

export interface SimulationOptions {
  context: AppContext;
  serverUrl: string;
  campusId: string;
}

export interface Simulation {
  runStep(elapsedMs: number): Promise<void>;
}

/** Call once the server is listening. The simulation runs until the process exits. */
export function startSimulation(simulation: Simulation, logger: AppContext['logger']): void {
  const logError = (error: unknown): void => logger.warn({ err: error }, 'simulation step failed');

  async function runSteps(): Promise<never> {
    for (;;) await Promise.all([simulation.runStep(STEP_INTERVAL_MS).catch(logError), setTimeout(STEP_INTERVAL_MS)]);
  }
  void runSteps();
}
