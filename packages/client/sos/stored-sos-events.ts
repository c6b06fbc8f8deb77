import { sosDetailsSchema, sosEventSchema, sosReportSchema, type SosReport } from '@campus-ride/domain/sos/schemas';
import { z } from 'zod';
import { listReadableItems } from '../storage/list-readable-items';
import type { LocalStore, StoredValue } from '../storage/local-store';

const storedSosEventSchema = z.object({
  id: z.string(),
  report: sosReportSchema,
  details: sosDetailsSchema,
  /** Who was alerted. The user's trusted contact can have changed since. */
  contact: sosEventSchema.shape.contact,
  /** Whether the server has confirmed that it has the event. */
  isLogged: z.boolean(),
  /** Whether the server has the current `report`. A failed sync is retried. */
  syncStatus: z.enum(['pending', 'failed', 'synced']),
});
export type StoredSosEvent = z.infer<typeof storedSosEventSchema>;

/** In version 1.0, `eventId` was the server's id for the event, and could differ from `id`. */
const version1EventSchema = storedSosEventSchema
  .pick({ id: true, report: true, syncStatus: true })
  .extend({ details: sosDetailsSchema.omit({ riderNames: true }), eventId: z.string().nullable() })
  .transform(({ id, eventId, details, ...event }): StoredSosEvent => ({
    ...event,
    id: eventId ?? id,
    details: { ...details, riderNames: [] },
    contact: null,
    isLogged: eventId !== null,
  }));

/** The events that this device raised or changed, latest press first. */
export const STORED_SOS_EVENTS: StoredValue<StoredSosEvent[]> = {
  // Installed apps hold unsent events under this key.
  key: 'sosAlerts',
  schema: z.array(storedSosEventSchema),
  defaultValue: [],
  migrations: [z.array(version1EventSchema)],
  recover: (data) => listReadableItems(storedSosEventSchema.or(version1EventSchema), data),
};

export function findStoredSosEvent(localStore: LocalStore, eventId: string): StoredSosEvent | undefined {
  return localStore.read(STORED_SOS_EVENTS).find(({ id }) => id === eventId);
}

export function compareNewestFirst(first: StoredSosEvent, second: StoredSosEvent): number {
  return Date.parse(second.report.triggeredAt) - Date.parse(first.report.triggeredAt);
}

export function saveSosEvent(localStore: LocalStore, event: StoredSosEvent): void {
  const otherEvents = localStore.read(STORED_SOS_EVENTS).filter(({ id }) => id !== event.id);
  const events = [event, ...otherEvents].sort(compareNewestFirst);
  localStore.write(STORED_SOS_EVENTS, events);
}

/** Does nothing if a sign-out has erased the event. */
export function updateSosReport(localStore: LocalStore, eventId: string, changes: Partial<SosReport>): void {
  const event = findStoredSosEvent(localStore, eventId);
  if (!event) return;

  const syncStatus = event.syncStatus === 'synced' ? 'pending' : event.syncStatus;
  saveSosEvent(localStore, { ...event, report: { ...event.report, ...changes }, syncStatus });
}
