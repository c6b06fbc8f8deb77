import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

export function CallEmergencyButton({ variant = 'danger' }: { variant?: 'danger' | 'dangerText' }): ReactElement {
  const showToast = useToast();

  function openDialer(): void {
    Linking.openURL(`tel:${EMERGENCY_NUMBER}`).catch(() =>
      showToast(`This device can’t make calls. Dial ${EMERGENCY_NUMBER} on any phone.`),
    );
  }

  return <Button label={`Call ${EMERGENCY_NUMBER}`} variant={variant} icon={Phone} onPress={openDialer} />;
}
