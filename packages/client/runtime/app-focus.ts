import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device-types/device-services';

/** Calls `listener` with the current state, then on each change. */
export function watchAppFocus(listener: (isFocused: boolean) => void): Unsubscribe {
  // When Android recreates the activity, the app becomes active before React has mounted and subscribed again.
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}

export async function waitForForeground(): Promise<void> {
  if (focusManager.isFocused()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = focusManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
