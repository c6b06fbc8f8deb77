import { pickDateTime } from '@campus-ride/test-support/native/date-time-picker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../buttons/button';
import { SlideButton } from '../buttons/slide-button';
import { TapGuard } from '../buttons/tap-guard';
import { CodeInput } from './code-input';
import { DateTimePicker } from './date-time-picker';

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

test('CodeInput asks for the platform’s autofill of one-time codes', async () => {
  await render(<CodeInput accessibilityLabel="Code" length={4} value="" onChange={jest.fn()} />);

  const expected = Platform.select({ android: 'sms-otp', ios: 'one-time-code' });
  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', expected);
});

describe('DateTimePicker', () => {
  test.each([
    ['uses campus time on a device in another time zone', '2027-01-11T17:15', 'America/Los_Angeles'],
    ['discards the seconds', '2027-01-11T17:15:42', 'UTC'],
  ])('%s', async (_description, localDateTime, deviceTimeZone) => {
    const onChange = jest.fn();
    await render(<DateTimePicker label="Time" mode="time" value={new Date('2027-01-11T09:00Z')} onChange={onChange} />);

    await pickDateTime('Time', localDateTime, deviceTimeZone);

    expect(onChange).toHaveBeenCalledWith(new Date('2027-01-11T17:15Z'));
  });
});
