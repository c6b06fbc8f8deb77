import { formatCedis } from '../money/format-cedis.ts';
import type { NotificationText } from './schemas.ts';

interface OfferedTrip {
  farePesewas: number;
  pickup: { name: string };
  dropOff: { name: string };
}

export function formatOfferNotification({ farePesewas, pickup, dropOff }: OfferedTrip): NotificationText {
  return { title: `New ride · ${formatCedis(farePesewas)}`, body: `${pickup.name} to ${dropOff.name}` };
}
