import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './interactions';

/** The instant at which a clock in `timeZone` shows `localDateTime`. */
function resolveLocalDateTime(localDateTime: string, timeZone: string) {
  const utcTimeMs = Date.parse(`${localDateTime}Z`);
  const zonedText = new Date(utcTimeMs).toLocaleString('sv-SE', { timeZone });
  return new Date(2 * utcTimeMs - Date.parse(`${zonedText.replace(' ', 'T')}Z`));
}

/**
 * Selects `localDateTime`, such as `2027-01-11T12:45`, on the platform's picker. Like the native picker, it uses
 * `deviceTimeZone` unless the app passes `timeZoneName`.
 */
export async function pickDateTime(label: string, localDateTime: string, deviceTimeZone = 'UTC') {
  if (Platform.OS === 'ios') {
    const picker = await screen.findByLabelText(label);
    const date = resolveLocalDateTime(localDateTime, String(picker.props.timeZoneName ?? deviceTimeZone));
    await fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } });
    return;
  }

  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementationOnce(({ timeZoneName = deviceTimeZone, onValueChange }) => {
      const date = resolveLocalDateTime(localDateTime, timeZoneName);
      onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
    });
  await pressButton(new RegExp(`^${label}, `));
}
