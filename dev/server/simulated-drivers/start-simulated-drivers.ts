import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { createSimulatedFleet, type SimulatedFleetOptions } from './simulated-fleet.ts';

const STEP_INTERVAL_MS = SECOND_MS;

/** Call once the server is listening. The drivers run until the process exits. */
export async function startSimulatedDrivers(options: SimulatedFleetOptions): Promise<void> {
  const fleet = await createSimulatedFleet(options);
  const logError = (error: unknown): void => options.context.logger.warn({ err: error }, 'simulated fleet step failed');

  async function runSteps(): Promise<never> {
    for (;;) await Promise.all([fleet.runStep(STEP_INTERVAL_MS).catch(logError), setTimeout(STEP_INTERVAL_MS)]);
  }
  void runSteps();
}
