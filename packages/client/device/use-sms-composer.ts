import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useDeviceServices } from './use-device-services';

/** The returned function opens the device's SMS composer, or shows the number if the composer cannot open. */
export function useSmsComposer(): (phone: string, text: string) => void {
  const { smsComposer, errorReporter } = useDeviceServices();
  const showToast = useToast();

  async function openComposer(phone: string, text: string): Promise<void> {
    const isOpened = await smsComposer.openComposer({ phone, text }).catch(errorReporter.reportError);
    if (!isOpened) showToast(`This device can’t send texts. Text ${formatPhoneNumber(phone)} from any phone.`);
  }

  return (phone, text) => void openComposer(phone, text);
}
