import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../buttons/button';
import { SlideButton } from '../buttons/slide-button';
import { TapGuard } from '../buttons/tap-guard';
import { CodeInput } from './code-input';

describe('Button', () => {
  test('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await render(<Button label="Book" isLoading onPress={onPress} />);

    await fireEvent.press(screen.getByRole('button', { name: 'Book' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('is disabled by a visible reason', async () => {
    await render(<Button label="Book" disabledReason="Choose a stop first" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
    expect(screen.getByText('Choose a stop first')).toBeVisible();
  });
});

describe('TapGuard', () => {
  function buildGuardedButton(resetKey: string, onPress: () => void) {
    return (
      <TapGuard resetKey={resetKey}>
        <Button label="Cancel" onPress={onPress} />
      </TapGuard>
    );
  }

  test.each([
    { elapsedMs: 200, pressCount: 0 },
    { elapsedMs: 500, pressCount: 1 },
  ])('passes $pressCount presses $elapsedMs ms after it mounts', async ({ elapsedMs, pressCount }) => {
    const onPress = jest.fn();
    await render(buildGuardedButton('matching', onPress));
    await act(() => jest.advanceTimersByTime(elapsedMs));

    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onPress).toHaveBeenCalledTimes(pressCount);
  });

  test('ignores a press just after resetKey changes', async () => {
    const onPress = jest.fn();
    await render(buildGuardedButton('matching', onPress));
    await act(() => jest.advanceTimersByTime(500));
    await screen.rerender(buildGuardedButton('driverEnRoute', onPress));

    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('CodeInput', () => {
  test.each([
    { title: 'extracts a code from pasted text', value: '', text: 'Your code is 482 913.', expected: '482913' },
    { title: 'replaces typed digits with a pasted code', value: '12', text: '12482913', expected: '482913' },
    { title: 'starts again when a digit follows a complete code', value: '111111', text: '1111114', expected: '4' },
    { title: 'deletes the last digit', value: '482913', text: '48291', expected: '48291' },
  ])('$title', async ({ value, text, expected }) => {
    const onChange = jest.fn();
    await render(<CodeInput accessibilityLabel="Code" length={6} value={value} onChange={onChange} />);

    await fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('does not resubmit a complete code when a letter is typed', async () => {
    const onComplete = jest.fn();
    await render(
      <CodeInput accessibilityLabel="Code" length={4} value="4172" onChange={jest.fn()} onComplete={onComplete} />,
    );

    await fireEvent.changeText(screen.getByLabelText('Code'), '4172a');

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe('SlideButton', () => {
  async function renderSlideButton() {
    const onConfirm = jest.fn();
    await render(<SlideButton label="Slide when you arrive" accessibilityLabel="Arrive" onConfirm={onConfirm} />, {
      wrapper: GestureHandlerRootView,
    });
    return { onConfirm, button: screen.getByRole('button', { name: 'Arrive' }) };
  }

  test('ignores a tap', async () => {
    const { button, onConfirm } = await renderSlideButton();

    await userEvent.press(button);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('confirms on a screen reader’s activate action', async () => {
    const { button, onConfirm } = await renderSlideButton();

    await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});
