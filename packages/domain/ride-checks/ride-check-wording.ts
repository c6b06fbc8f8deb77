import type { RideCheck } from './schemas.ts';

export const RIDE_CHECK_QUESTION = 'Is everything OK?';

export const EXPLANATION_BY_RIDE_CHECK_REASON: Record<RideCheck['reason'], string> = {
  stationary: 'Your car hasn’t moved for 5 minutes.',
  delay: 'Your car has been heading away from its next stop.',
  deviation: 'Your car has left the campus and its route.',
  earlyDropOff: 'Your ride ended away from your destination.',
  unverifiedDropOff: 'Your driver ended the ride, and we couldn’t see where.',
  unknown: 'We noticed something unusual about your ride.',
};

export function formatEscalationNotice({ isEscalated }: Pick<RideCheck, 'isEscalated'>): string {
  return isEscalated
    ? 'We had no answer, so we’ve reported it to the campus operator.'
    : 'If you don’t answer, we’ll report it to the campus operator.';
}
