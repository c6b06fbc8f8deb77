import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { useDialer } from '@campus-ride/ui/feedback/use-dialer';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

export function CallEmergencyButton({ variant = 'danger' }: { variant?: 'danger' | 'dangerText' }): ReactElement {
  const dialNumber = useDialer();

  return (
    <Button
      label={`Call ${EMERGENCY_NUMBER}`}
      variant={variant}
      icon={Phone}
      onPress={() => dialNumber(EMERGENCY_NUMBER)}
    />
  );
}
