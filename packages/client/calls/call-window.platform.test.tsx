import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { CallWindow } from './call-window';

async function renderWindow() {
  const onRequestClose = jest.fn();
  await render(
    <CallWindow title="Call" onRequestClose={onRequestClose}>
      <Text>Ringing…</Text>
    </CallWindow>,
  );
  return onRequestClose;
}

test('is a modal on Android and a window overlay on iOS', async () => {
  await renderWindow();

  expect(screen.root.type).toBe(Platform.select({ android: 'Modal', ios: 'RNSFullWindowOverlay' }));
});

test('asks to close on the platform’s back gesture', async () => {
  const onRequestClose = await renderWindow();

  await fireEvent(
    screen.getByText('Ringing…'),
    Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' }),
  );

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
