import { Linking } from 'react-native';
import { useToast } from '../components/states/toast';

/** The returned function opens the device's dialler with `phone`. */
export function useDialer(): (phone: string) => void {
  const showToast = useToast();
  return (phone) => void Linking.openURL(`tel:${phone}`).catch(() => showToast('This device can’t make calls.'));
}
