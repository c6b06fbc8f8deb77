import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { AppContext } from '@campus-ride/server/context';
import { createTestIdentity, createTestRider, type TestUser } from '@campus-ride/test-support/users';
import type { LossyNetwork } from './lossy-network.ts';

/** The state that the simulated riders and drivers share. */
export interface Simulation {
  /** Creates accounts and reads stored state. Every other change goes through `network`. */
  context: AppContext;
  network: LossyNetwork;
  /** Reaches the same processes through `startBackdatedApi`. */
  backdatedNetwork: LossyNetwork;
  campusId: string;
  stops: Stop[];
  signal: AbortSignal;
  pickupCodeByBookingId: Map<string, string>;
  activeRiders: Set<TestUser>;
  /** The SOS events that were sent and are not accepted yet. */
  pendingSosIds: Set<string>;
  /** The changes to which a server responded with success. */
  acknowledged: {
    bookingIds: string[];
    cancelledBookingIds: string[];
    /** The users who accepted an invite. Each is invited once. */
    memberIds: string[];
    paymentIds: string[];
    routineIds: string[];
    sosEventIds: string[];
  };
}

export async function createSimulatedUser({ context, campusId, network }: Simulation): Promise<TestUser> {
  const trustedContact = { name: 'Mum', phone: createTestIdentity().phone };
  const user = await createTestRider({ context, campusId, url: context.config.publicUrl }, { trustedContact });
  return { ...user, api: network.createApiClient(user.sessionToken) };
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
