import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../feedback/live-region';
import { radius, size, spacing } from '../../theme/tokens';
import { toneColors, type Tone } from '../../theme/tones';
import { useLayout } from '../../theme/use-layout';
import { useTheme } from '../../theme/use-theme';
import { IconButton } from '../buttons/icon-button';
import { TapGuard } from '../buttons/tap-guard';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';

interface ActionBannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** One or two words that say what `onPress` does. The whole banner is the touch target. */
  actionLabel: string;
  onPress: () => void;
  tone?: Tone;
  onDismiss?: () => void;
}

/** Something that needs the user, and its action. */
export function ActionBanner({
  icon,
  title,
  message,
  actionLabel,
  onPress,
  tone = 'warning',
  onDismiss,
}: ActionBannerProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow, isTextLarge } = useLayout();
  const { background, foreground } = toneColors[tone];
  const isStacked = isNarrow || isTextLarge || onDismiss !== undefined;
  const action = (
    <View style={[styles.action, isStacked && styles.stackedAction, { backgroundColor: colors.background }]}>
      <Text variant="captionStrong">{actionLabel}</Text>
    </View>
  );

  return (
    <TapGuard>
      <LiveRegion announcement={title} style={[styles.banner, { backgroundColor: colors[background] }]}>
        <Touchable
          accessibilityLabel={`${title}, ${message}, ${actionLabel}`}
          onPress={onPress}
          style={[styles.content, isStacked && styles.stackedContent]}
        >
          {!isTextLarge && <Icon icon={icon} color={foreground} />}
          <View style={styles.text}>
            <Text variant="label" color={foreground}>
              {title}
            </Text>
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
            {isStacked && action}
          </View>
          {!isStacked && action}
        </Touchable>
        {onDismiss && (
          <IconButton icon={X} color={foreground} accessibilityLabel={`Dismiss: ${title}`} onPress={onDismiss} />
        )}
      </LiveRegion>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: radius.control },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.minTouchTarget,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  stackedContent: { alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xxs },
  action: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.pill },
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
