import { Chip } from '@campus-ride/ui/components/buttons/chip';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { formatCountdown } from '../time/format-countdown';
import { useSecondsUntil } from '../time/use-seconds-until';

interface ResendCodeChipProps {
  resendAt: string;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeChip({ resendAt, isLoading, onPress }: ResendCodeChipProps): ReactElement {
  const remainingSeconds = useSecondsUntil(resendAt);
  const label = remainingSeconds > 0 ? `Resend in ${formatCountdown(remainingSeconds)}` : 'Resend code';

  return (
    <Chip icon={RotateCw} label={label} isDisabled={remainingSeconds > 0} isLoading={isLoading} onPress={onPress} />
  );
}
