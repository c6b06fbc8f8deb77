import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { size as sizeTokens } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Always decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizeTokens.icon,
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
