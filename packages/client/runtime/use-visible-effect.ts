import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Calls `effect`, which must be memoised, once the calling screen is the top one and the app is in the foreground. */
export function useVisibleEffect(effect: () => void): void {
  useFocusEffect(
    useCallback(() => {
      function runInForeground(): void {
        if (focusManager.isFocused()) effect();
      }
      runInForeground();
      return focusManager.subscribe(runInForeground);
    }, [effect]),
  );
}
