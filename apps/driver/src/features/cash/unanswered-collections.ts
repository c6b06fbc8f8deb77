import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { cashCollectionSchema, type CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { useEffect } from 'react';
import { z } from 'zod';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';

export const UNANSWERED_COLLECTIONS: StoredValue<CashCollection[]> = {
  key: 'unansweredCashCollections',
  schema: z.array(cashCollectionSchema),
  defaultValue: [],
};

interface UnansweredCollections {
  collections: CashCollection[];
  markAnswered: (bookingId: string) => void;
}

/** The collections shown while the action queue was deferred, until the driver confirms, postpones or denies each. */
export function useUnansweredCollections(): UnansweredCollections {
  const [collections, setCollections] = useStoredValue(UNANSWERED_COLLECTIONS);

  function markAnswered(bookingId: string): void {
    setCollections(collections.filter((collection) => collection.bookingId !== bookingId));
  }

  return { collections, markAnswered };
}

/** Stores `collection` as unanswered if it is shown while the action queue is deferred. */
export function useStoreUnansweredCollection(collection: CashCollection): void {
  const [{ isDeferred }] = useStoredValue(QUEUED_ACTIONS);
  const [collections, setCollections] = useStoredValue(UNANSWERED_COLLECTIONS);

  useEffect(() => {
    const isStored = collections.some(({ bookingId }) => bookingId === collection.bookingId);
    if (isDeferred && !isStored) setCollections([...collections, collection]);
  }, [isDeferred, collection, collections, setCollections]);
}
