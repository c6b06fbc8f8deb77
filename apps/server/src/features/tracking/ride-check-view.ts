import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  formatEscalationNotice,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { RideCheckRow } from '../../database/tables/rides.ts';

/** The values of the `tracking-ride-check` template. */
export interface RideCheckView {
  id: string;
  status: 'open' | 'answered' | 'helpRequested';
  title: string;
  message: string;
  emergencyNumber: string;
}

export function buildRideCheckView(check: RideCheckRow): RideCheckView {
  const view = { id: check.id, emergencyNumber: EMERGENCY_NUMBER };
  if (check.answeredAt) {
    return { ...view, status: 'answered', title: 'Glad you’re OK', message: 'If that changes, ask for help here.' };
  }
  if (check.isHelpRequested) {
    const message = `They’ll get your number and the car’s location. In an emergency, call ${EMERGENCY_NUMBER}.`;
    return { ...view, status: 'helpRequested', title: 'We’re alerting the campus operator', message };
  }

  const notice = formatEscalationNotice({ isEscalated: check.incidentId !== null });
  const message = `${EXPLANATION_BY_RIDE_CHECK_REASON[check.reason]} ${notice}`;
  return { ...view, status: 'open', title: RIDE_CHECK_QUESTION, message };
}
