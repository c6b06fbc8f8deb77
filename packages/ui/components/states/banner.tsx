import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../feedback/live-region';
import { radius, size, spacing } from '../../theme/tokens';
import { toneColors, type Tone } from '../../theme/tones';
import { useLayout } from '../../theme/use-layout';
import { useTheme } from '../../theme/use-theme';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';

interface BannerProps {
  title: string;
  message?: string | null;
  /** Warning and danger banners are announced to screen readers when they appear. */
  tone?: Tone;
  icon?: LucideIcon;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? CircleAlert : undefined,
  trailing,
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  const { background, foreground } = toneColors[tone];
  const fullText = [title, message].filter(Boolean).join(', ');
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {icon && !isTextLarge && <Icon icon={icon} color={foreground} />}
      <View style={styles.text}>
        <Text variant={message ? 'label' : 'captionStrong'} color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
        {isTextLarge && trailing}
      </View>
      {trailing && !isTextLarge ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  if (onPress) {
    return (
      <Touchable accessibilityLabel={fullText} onPress={onPress} style={style}>
        {content}
        <Icon icon={ChevronRight} color={foreground} />
      </Touchable>
    );
  }
  if (tone === 'neutral' || tone === 'primary') return <View style={style}>{content}</View>;
  return (
    <LiveRegion role="alert" announcement={fullText} style={style}>
      {content}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, gap: spacing.xxs },
  // A control's touch target overlaps the banner's padding.
  trailing: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
});
