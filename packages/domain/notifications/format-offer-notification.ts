import { formatCedis } from '../money/format-cedis.ts';
import type { NotificationText } from './schemas.ts';

interface OfferedTrip {
  earningsPesewas: number;
  pickup: { name: string };
  dropOff: { name: string };
}

export function formatOfferNotification({ earningsPesewas, pickup, dropOff }: OfferedTrip): NotificationText {
  return { title: `New ride · ${formatCedis(earningsPesewas)}`, body: `${pickup.name} to ${dropOff.name}` };
}
