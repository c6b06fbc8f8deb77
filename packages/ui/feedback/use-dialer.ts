import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Linking } from 'react-native';
import { useToast } from '../components/states/toast';

/** The returned function opens the device's dialler with `phone`, or shows the number if the device has none. */
export function useDialer(): (phone: string) => void {
  const showToast = useToast();

  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(`This device can’t make calls. Dial ${formatPhoneNumber(phone)} on any phone.`),
    );
  };
}
