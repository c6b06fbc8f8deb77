import { DAY_MS } from '../time/durations.ts';

/** How long an incident keeps its positions, messages and identities, even if an account is deleted. */
export const INCIDENT_RETENTION_MS = 365 * DAY_MS;
