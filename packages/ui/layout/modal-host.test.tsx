import { pauseAppClock } from '@campus-ride/test-support/native/app-clock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CodeInput } from '../components/inputs/code-input';
import { TextField } from '../components/inputs/text-field';
import { KeyboardController } from './keyboard-views';
import { ModalHost } from './modal-host';
import { waitForModalDismissal } from './wait-for-modal-dismissal';

async function renderInModal(input: ReactElement, onClose = jest.fn()) {
  await render(
    <ModalHost accessibilityLabel="Sheet" onClose={onClose}>
      {input}
    </ModalHost>,
  );
}

async function showModal() {
  await fireEvent(screen.getByLabelText('Field'), 'show');
  await act(() => jest.advanceTimersByTimeAsync(200));
}

describe.each([
  { name: 'TextField', input: <TextField label="Field" autoFocus /> },
  { name: 'CodeInput', input: <CodeInput accessibilityLabel="Field" length={4} value="" onChange={jest.fn()} /> },
])('an auto-focused $name', ({ input }) => {
  test('takes focus before its modal is shown only on iOS', async () => {
    await renderInModal(input);

    expect(screen.getByLabelText('Field')).toHaveProp('autoFocus', Platform.select({ android: false, ios: true }));
  });

  test('takes focus once its modal is shown', async () => {
    await renderInModal(input);

    await showModal();

    expect(screen.getByLabelText('Field')).toHaveProp('autoFocus', true);
  });
});

describe('a tap on the backdrop', () => {
  async function tapBackdrop({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
    const onClose = jest.fn();
    jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
    await renderInModal(<TextField label="Field" />, onClose);
    await fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    return onClose;
  }

  test('closes the modal while the keyboard is hidden', async () => {
    expect(await tapBackdrop({ isKeyboardVisible: false })).toHaveBeenCalledTimes(1);
  });

  test('only hides a visible keyboard', async () => {
    const onClose = await tapBackdrop({ isKeyboardVisible: true });

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('a field without autoFocus takes no focus when its modal is shown', async () => {
  await renderInModal(<TextField label="Field" />);

  await showModal();

  expect(screen.getByLabelText('Field')).toHaveProp('autoFocus', false);
});

test.each([
  { elapsedMs: 0, expectedCount: Platform.select({ android: 1, ios: 0 }) },
  { elapsedMs: 700, expectedCount: 1 },
])(
  'waitForModalDismissal has resolved $expectedCount times after $elapsedMs ms',
  async ({ elapsedMs, expectedCount }) => {
    pauseAppClock();
    const onDismissed = jest.fn();
    void waitForModalDismissal().then(onDismissed);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onDismissed).toHaveBeenCalledTimes(expectedCount);
  },
);
