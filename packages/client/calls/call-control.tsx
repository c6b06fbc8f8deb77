import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { artworkColors } from '@campus-ride/ui/illustrations/artwork-colors';
import { lightColors } from '@campus-ride/ui/theme/colors';
import { maxCompactFontScale, radius, spacing } from '@campus-ride/ui/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DIAMETER = 72;
const ICON_SIZE = 28;

interface CallControlProps {
  label: string;
  icon: LucideIcon;
  /** `hangUp` rotates `icon`, so that a handset faces down. */
  variant?: 'neutral' | 'answer' | 'hangUp';
  /** When defined, the control is a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

export function CallControl({ label, icon, variant = 'neutral', isChecked, onPress }: CallControlProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      accessibilityLabel={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, styles[isChecked ? 'checked' : variant]]}>
        <Icon
          icon={icon}
          color={isChecked ? 'brandSurface' : 'onBrandSurface'}
          size={ICON_SIZE}
          isFilled={variant !== 'neutral'}
        />
      </View>
      <Text variant="captionStrong" color="onBrandSurface" align="center" maxFontSizeMultiplier={maxCompactFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  neutral: { backgroundColor: lightColors.brandSurfaceElevated },
  checked: { backgroundColor: artworkColors.white },
  answer: { backgroundColor: artworkColors.green },
  hangUp: { backgroundColor: artworkColors.red, transform: [{ rotate: '135deg' }] },
});
