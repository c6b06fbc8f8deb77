import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';

/** In a group, the cash can be due from members other than the organiser. */
export function formatPayerName({ passengerName, isGroup }: Pick<CashCollection, 'passengerName' | 'isGroup'>): string {
  return isGroup ? `${passengerName}’s group` : passengerName;
}
