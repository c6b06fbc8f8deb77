import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { useVisibleEffect } from '@campus-ride/client/runtime/use-visible-effect';
import type { LocalStore, StoredValue } from '@campus-ride/client/storage/local-store';
import { useCallback } from 'react';
import { z } from 'zod';

const MAX_KEY_COUNT = 50;

/** The keys of the action items that the rider has dismissed or seen in full, newest first. */
const DISMISSED_KEYS: StoredValue<string[]> = {
  key: 'actionItems.dismissedKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

interface Dismissals {
  isDismissed: (itemKey: string) => boolean;
  dismissItem: (itemKey: string) => void;
}

function storeDismissal(localStore: LocalStore, itemKey: string): void {
  const keys = localStore.read(DISMISSED_KEYS);
  if (!keys.includes(itemKey)) localStore.write(DISMISSED_KEYS, [itemKey, ...keys].slice(0, MAX_KEY_COUNT));
}

export function useDismissals(): Dismissals {
  const { localStore } = useAppRuntime();
  const [keys] = useStoredValue(DISMISSED_KEYS);
  return {
    isDismissed: (itemKey) => keys.includes(itemKey),
    dismissItem: (itemKey) => storeDismissal(localStore, itemKey),
  };
}

/** Dismisses `itemKey` once the calling screen is the top one and the app is in the foreground. */
export function useDismissWhenSeen(itemKey: string | null): void {
  const { localStore } = useAppRuntime();

  useVisibleEffect(
    useCallback(() => {
      if (itemKey !== null) storeDismissal(localStore, itemKey);
    }, [localStore, itemKey]),
  );
}
