import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { cashCollectionSchema, type CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { useEffect } from 'react';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';

/** The cash that the driver was told to collect without signal, until they say whether they received it. */
export const UNANSWERED_COLLECTION: StoredValue<CashCollection | null> = {
  key: 'unansweredCashCollection',
  schema: cashCollectionSchema.nullable(),
  defaultValue: null,
};

/** Stores `collection` if it is shown without signal. Returns the function that clears it once the driver answers. */
export function useStoreUnansweredCollection(collection: CashCollection): () => void {
  const [{ isDeferred }] = useStoredValue(QUEUED_ACTIONS);
  const [storedCollection, setStoredCollection] = useStoredValue(UNANSWERED_COLLECTION);
  const isStored = storedCollection?.bookingId === collection.bookingId;

  useEffect(() => {
    if (isDeferred && !isStored) setStoredCollection(collection);
  }, [isDeferred, isStored, collection, setStoredCollection]);

  return () => {
    if (isStored) setStoredCollection(null);
  };
}
