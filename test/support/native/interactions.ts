import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { FakeDevice } from './fake-device';

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Moves the device's clock and timers. `advanceClock` moves the server's. */
export async function advanceAppTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state: AppStateStatus) {
  const subscriptions = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = subscriptions.calls.filter((_call, index) => {
    const result = subscriptions.results[index];
    return result?.type === 'return' && jest.mocked(result.value).remove.mock.calls.length === 0;
  });
  await act(() => activeCalls.forEach(([, listener]) => listener(state)));
}

/** Waits until `connectionCount` sockets on `path`, such as `/user`, have gone live, and the refetches have finished. */
export async function waitForSocket(device: FakeDevice, path: string, connectionCount = 1) {
  const countConnections = () => device.network.liveSocketPaths.filter((livePath) => livePath === path).length;
  await waitFor(() => expect(countConnections()).toBeGreaterThanOrEqual(connectionCount));
  await advanceAppTime(0);
  await waitFor(() => expect(device.network.pendingRequestCount).toBe(0));
}
