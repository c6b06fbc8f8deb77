import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { z } from 'zod';
import { useDriverState } from '../driver-state/use-driver-state';

export const POSTPONED_BOOKING_IDS: StoredValue<string[]> = {
  key: 'postponedCashCollections',
  schema: z.array(z.string()),
  defaultValue: [],
};

interface CashCollections {
  dueCollections: CashCollection[];
  /** Cash that the rider has not paid yet. It stays due on the server, and does not block the next waypoint. */
  postponedCollections: CashCollection[];
  setPostponed: (bookingId: string, isPostponed: boolean) => void;
}

export function useCashCollections(): CashCollections {
  const { cashCollections } = useDriverState();
  const [postponedIds, setPostponedIds] = useStoredValue(POSTPONED_BOOKING_IDS);
  const dueCollections = cashCollections.filter(({ bookingId }) => !postponedIds.includes(bookingId));
  const postponedCollections = cashCollections.filter(({ bookingId }) => postponedIds.includes(bookingId));

  function setPostponed(bookingId: string, isPostponed: boolean): void {
    const otherIds = postponedCollections.map((collection) => collection.bookingId).filter((id) => id !== bookingId);
    setPostponedIds(isPostponed ? [...otherIds, bookingId] : otherIds);
  }

  return { dueCollections, postponedCollections, setPostponed };
}
