import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { size as sizeTokens } from '../../theme/tokens';
import { toneColors, type Tone } from '../../theme/tones';
import { Icon } from './icon';
import { ToneCircle } from './tone-circle';

const SIZE_METRICS = {
  regular: { diameter: sizeTokens.iconCircle, iconSize: sizeTokens.icon },
  large: { diameter: 64, iconSize: 30 },
};

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZE_METRICS;
}

export function IconCircle({ icon, tone = 'neutral', size = 'regular' }: IconCircleProps): ReactElement {
  const { diameter, iconSize } = SIZE_METRICS[size];

  return (
    <ToneCircle tone={tone} diameter={diameter}>
      <Icon icon={icon} color={toneColors[tone].foreground} size={iconSize} />
    </ToneCircle>
  );
}
