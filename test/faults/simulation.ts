import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { AppContext } from '@campus-ride/server/context';
import type { LossyNetwork } from './lossy-network.ts';

/** The state that the simulated riders and drivers share. */
export interface Simulation {
  /** Creates accounts. Everything else goes through `network`. */
  context: AppContext;
  network: LossyNetwork;
  campusId: string;
  stops: Stop[];
  signal: AbortSignal;
  /** What the servers acknowledged. */
  pickupCodeByBookingId: Map<string, string>;
  paymentIds: string[];
  sosEventIds: string[];
}

/** Resolves to null if the server refuses `request` with one of `expectedCodes`. */
export async function catchExpectedError<Result>(request: Promise<Result>, expectedCodes: ErrorCode[]) {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError && expectedCodes.includes(error.code)) return null;
    throw error;
  }
}
