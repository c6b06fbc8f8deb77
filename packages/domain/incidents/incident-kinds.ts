/** An urgent incident is escalated through the campus's on-call list. */
export const INCIDENT_KINDS = {
  sos: { title: 'SOS', isUrgent: true },
  safetyReport: { title: 'Safety report', isUrgent: true },
  routeDeviation: { title: 'Car off its route', isUrgent: true },
  positionGap: { title: 'Car out of contact', isUrgent: true },
  problemReport: { title: 'Problem report', isUrgent: false },
  rideCheck: { title: 'Unanswered ride check', isUrgent: false },
  paymentDispute: { title: 'Payment dispute', isUrgent: false },
  debtDispute: { title: 'Disputed debt', isUrgent: false },
  lateCashConfirmation: { title: 'Late cash confirmation', isUrgent: false },
} as const;

export type IncidentKind = keyof typeof INCIDENT_KINDS;
