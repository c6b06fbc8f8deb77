import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { StoredValue } from '../storage/local-store';
import { useAppRuntime } from './app-runtime-context';

/** Like `useState`, but shared by every caller and persisted. `storedValue` must be a module constant. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): [Value, (value: Value) => void] {
  const { localStore } = useAppRuntime();
  const json = useStore(localStore.jsonByKey, (jsonByKey) => jsonByKey[storedValue.key]);

  const value = useMemo(() => localStore.decode(storedValue, json), [localStore, storedValue, json]);
  const setValue = useCallback(
    (nextValue: Value) => localStore.write(storedValue, nextValue),
    [localStore, storedValue],
  );
  return [value, setValue];
}
