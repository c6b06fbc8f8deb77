import { GUARD_DURATION_MS } from '@campus-ride/ui/components/buttons/tap-guard';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { waitUntilAppIdle } from './app-activity';

// Shorter than any request timeout of the apps.
const TIME_STEP_MS = 1000;

/** Presses the control once it is enabled, and waits for the requests and renders that the press causes. */
export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  await waitUntilAppIdle();
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitUntilAppIdle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitUntilAppIdle();
}

/** Moves the device's clock and timers, and completes each request that they start. `advanceClock` moves the server's. */
export async function advanceAppTime(durationMs: number) {
  await waitUntilAppIdle();
  const endTimeMs = Date.now() + durationMs;
  while (Date.now() < endTimeMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, endTimeMs - Date.now())));
    await waitUntilAppIdle();
  }
}

/** Afterwards, a control that has just appeared is disabled only if its screen disables it. */
export function waitForTapGuard() {
  return advanceAppTime(GUARD_DURATION_MS);
}

export async function setAppState(state: AppStateStatus) {
  const subscriptions = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = subscriptions.calls.filter((_call, index) => {
    const result = subscriptions.results[index];
    return result?.type === 'return' && jest.mocked(result.value).remove.mock.calls.length === 0;
  });
  await act(() => activeCalls.forEach(([, listener]) => listener(state)));
}
