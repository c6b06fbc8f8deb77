import { act, renderHook } from '@testing-library/react-native';

type ChangeListener = (event: { matches: boolean }) => void;

/** As in Chromium, a frame dispatches `change` only if nothing has read `matches` since the scheme changed. */
class FakeDarkSchemeQuery {
  isSystemDark = false;
  #lastResult = false;
  readonly #listeners: ChangeListener[] = [];

  get matches() {
    this.#lastResult = this.isSystemDark;
    return this.#lastResult;
  }

  addEventListener(_type: 'change', listener: ChangeListener) {
    this.#listeners.push(listener);
  }

  runFrame() {
    if (this.#lastResult === this.isSystemDark) return;
    for (const listener of this.#listeners) listener({ matches: this.matches });
  }
}

test('the web hook follows a switch to dark when another component renders before the next frame', async () => {
  const query = new FakeDarkSchemeQuery();
  Object.assign(globalThis, { matchMedia: () => query });
  const { useColorScheme } = jest.requireActual<typeof import('./use-color-scheme.web')>('./use-color-scheme.web');
  const { result } = await renderHook(useColorScheme);

  query.isSystemDark = true;
  await renderHook(useColorScheme);
  await act(() => query.runFrame());

  expect(result.current).toBe('dark');
});
