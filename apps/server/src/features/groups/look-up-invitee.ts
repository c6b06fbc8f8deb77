import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { findUserByPhone } from '../auth/queries.ts';
import { assertInvitable, type Organiser } from '../group-records/assert-invitable.ts';
import { formatMemberName } from '../group-records/format-member-name.ts';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'invitee-lookups', maxCount: 30, windowMs: DAY_MS };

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
