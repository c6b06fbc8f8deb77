import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { composeReceiptText } from './compose-receipt-text';

export function ShareReceiptButton({ booking }: { booking: Booking }): ReactElement {
  const { shareSheet } = useDeviceServices();
  const showToast = useToast();

  async function shareReceipt(): Promise<void> {
    const result = await shareSheet.shareText(composeReceiptText(booking));
    if (result === 'copied') showToast('Receipt copied');
  }

  return (
    <Button
      label="Share receipt"
      icon={Share}
      variant="secondary"
      size="compact"
      onPress={() => void shareReceipt().catch(() => showToast('This device couldn’t share the receipt.'))}
    />
  );
}
