import { Icon } from '@campus-ride/ui/components/icon';
import { Text } from '@campus-ride/ui/components/text';
import { Touchable } from '@campus-ride/ui/components/touchable';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DIAMETER = 72;
const ICON_SIZE = 28;

const VARIANT_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  checked: { background: 'text', foreground: 'background' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onDanger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface CallControlProps {
  label: string;
  icon: LucideIcon;
  variant?: 'neutral' | 'primary' | 'danger';
  /** When defined, the control is a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

export function CallControl({ label, icon, variant = 'neutral', isChecked, onPress }: CallControlProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[isChecked ? 'checked' : variant];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={ICON_SIZE} />
      </View>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
