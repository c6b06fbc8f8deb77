import { sosDetailsSchema, sosReportSchema, type SosReport } from '@campus-ride/domain/sos/schemas';
import { z } from 'zod';
import { listReadableItems } from '../storage/list-readable-items';
import type { LocalStore, StoredValue } from '../storage/local-store';

const storedAlertSchema = z.object({
  id: z.string(),
  report: sosReportSchema,
  details: sosDetailsSchema,
  /** The server's id, once it has logged the alert. It differs from `id` if another device raised the alert first. */
  eventId: z.string().nullable(),
  /** Whether the server has the current `report`. A failed sync is retried. */
  syncStatus: z.enum(['pending', 'failed', 'synced']),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

/** The alerts that this device raised or changed, most recently added first. */
export const STORED_ALERTS: StoredValue<StoredAlert[]> = {
  key: 'sosAlerts',
  schema: z.array(storedAlertSchema),
  defaultValue: [],
  recover: (data) => listReadableItems(storedAlertSchema, data),
};

export function findAlert(localStore: LocalStore, alertId: string): StoredAlert | undefined {
  return localStore.read(STORED_ALERTS).find((alert) => alert.id === alertId);
}

export function saveAlert(localStore: LocalStore, alert: StoredAlert): void {
  const alerts = localStore.read(STORED_ALERTS);
  const nextAlerts = alerts.some(({ id }) => id === alert.id)
    ? alerts.map((storedAlert) => (storedAlert.id === alert.id ? alert : storedAlert))
    : [alert, ...alerts];
  localStore.write(STORED_ALERTS, nextAlerts);
}

/** Does nothing if a sign-out has erased the alert. */
export function updateReport(localStore: LocalStore, alertId: string, changes: Partial<SosReport>): void {
  const alert = findAlert(localStore, alertId);
  if (!alert) return;

  const syncStatus = alert.syncStatus === 'synced' ? 'pending' : alert.syncStatus;
  saveAlert(localStore, { ...alert, report: { ...alert.report, ...changes }, syncStatus });
}
