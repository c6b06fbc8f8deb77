import type { OpenEnum } from '../api/open-enum.ts';
import type { InviteStatus } from './schemas.ts';

/** An unanswered invite holds its seat until the deadline. */
export function holdsSeat({ status }: { status: OpenEnum<InviteStatus> }): boolean {
  return status === 'pending' || status === 'accepted' || status === 'paid';
}
