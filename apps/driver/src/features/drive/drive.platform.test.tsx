import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { ToastProvider } from '@campus-ride/ui/components/states/toast';
import { render, screen } from '@testing-library/react-native';
import { deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import { BatteryGuide } from '../duty/battery-guide';
import { ScreenWakeLock } from '../navigation/screen-wake-lock';
import { NavigateButton } from '../position/navigate-button';

test('hands a stop to the platform’s navigation app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await render(<NavigateButton destination={{ name: 'Unity Hall', lat: 7.41, lng: -0.36 }} />, {
    wrapper: ToastProvider,
  });

  await pressButton('Navigate to Unity Hall');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      android: 'https://www.google.com/maps/dir/?api=1&destination=7.41,-0.36&travelmode=driving&dir_action=navigate',
      ios: 'https://maps.apple.com/?daddr=7.41,-0.36&dirflg=d',
    }),
  );
});

describe('the wake lock', () => {
  test('keeps the screen on', async () => {
    await renderWithDevice(<ScreenWakeLock />);

    expect(useKeepAwake).toHaveBeenCalledWith('onDuty', expect.anything());
  });

  test('releases the tag of a destroyed activity only on Android', async () => {
    await renderWithDevice(<ScreenWakeLock />);

    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(Platform.select({ android: [['onDuty']], ios: [] }));
  });
});

describe('the battery guide', () => {
  async function openGuide() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const device = await renderWithDevice(<BatteryGuide isHidden={false} />);
    await pressButton(/^Check your battery setting/);
    return { device, openSettings };
  }

  test('is shown only on Android', async () => {
    await renderWithDevice(<BatteryGuide isHidden={false} />);

    expect(screen.queryAllByText('Check your battery setting')).toHaveLength(Platform.select({ android: 1, ios: 0 }));
  });

  test('opens the app’s system settings', async () => {
    const { openSettings } = await openGuide();

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test.each(['Open Settings', 'Don’t show again'])('is not shown at the next launch after "%s"', async (label) => {
    const { device } = await openGuide();
    await pressButton(label);

    await renderWithDevice(<BatteryGuide isHidden={false} />, device);

    expect(screen.queryByText('Check your battery setting')).toBeNull();
  });
});
