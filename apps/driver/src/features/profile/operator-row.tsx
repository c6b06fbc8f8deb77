import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { useToast } from '@campus-ride/ui/components/states/toast';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function OperatorRow(): ReactElement {
  const { operatorSmsNumber } = useCampus();
  const { vehicle } = useDriverState();
  const { smsComposer, errorReporter } = useDeviceServices();
  const showToast = useToast();

  async function openComposer(): Promise<void> {
    const isOpened = await smsComposer.openComposer({ phone: operatorSmsNumber, text: `Driver of ${vehicle.plate}: ` });
    if (!isOpened) showToast(`Text the operator on ${formatPhoneNumber(operatorSmsNumber)}`);
  }

  return (
    <ListRow
      hasChevron
      hasDivider
      icon={MessageSquare}
      title="Text the operator"
      subtitle="For payouts, or to change your details"
      onPress={() => void openComposer().catch(errorReporter.reportError)}
    />
  );
}
