import type { Audience } from '@campus-ride/domain/announcements/schemas';

export const AUDIENCE_LABELS: Record<Audience, string> = { everyone: 'Everyone', riders: 'Riders', drivers: 'Drivers' };
