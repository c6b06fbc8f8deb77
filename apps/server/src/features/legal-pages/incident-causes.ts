import type { IncidentKind } from '@campus-ride/domain/incidents/incident-kinds';

/** Every incident copies its ride's people, positions and messages, so the privacy page names every kind. */
const CAUSE_BY_KIND: Record<IncidentKind, string> = {
  sos: 'an SOS',
  safetyReport: 'a report',
  problemReport: 'a report',
  rideCheck: 'an unanswered safety check',
  routeDeviation: 'a car off its route',
  positionGap: 'a car out of contact',
  paymentDispute: 'a dispute',
  debtDispute: 'a dispute',
  lateCashConfirmation: 'cash confirmed late',
};

export const INCIDENT_CAUSES_TEXT = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(
  new Set(Object.values(CAUSE_BY_KIND)),
);
