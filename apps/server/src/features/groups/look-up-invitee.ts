import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { findUserByPhone } from '../auth/queries.ts';
import { formatMemberName } from './format-member-name.ts';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'invitee-lookups', maxCount: 30, windowMs: DAY_MS };

interface Organiser {
  id: string;
  campusId: string | null;
}

export function assertInvitable(user: UserRow | undefined, organiser: Organiser): asserts user is UserRow {
  if (user?.id === organiser.id) throw new ApiError('INVITEE_IS_ORGANISER', 'the organiser cannot be an invitee');

  const isActive = user !== undefined && user.name !== null && user.suspendedAt === null && user.deletedAt === null;
  if (!isActive || user.campusId !== organiser.campusId) {
    throw new ApiError('INVITEE_NOT_FOUND', `the invitee is not an active user of campus ${organiser.campusId}`);
  }
}

export async function lookUpInvitee(
  { database, clock }: CoreContext,
  organiser: Organiser,
  phone: string,
): Promise<Invitee> {
  await enforceRateLimit(database, LOOKUP_RATE_LIMIT, organiser.id, clock.now());

  const user = await findUserByPhone(database, phone);
  assertInvitable(user, organiser);
  return { id: user.id, name: formatMemberName(user.name) };
}
