import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { useLayout } from '../../theme/use-layout';
import { Touchable } from '../buttons/touchable';
import { RadioIndicator } from '../inputs/radio-indicator';
import { Icon } from '../symbols/icon';
import { IconCircle } from '../symbols/icon-circle';
import { Text } from '../text/text';
import { Divider } from './divider';

interface ListRowProps {
  title: string;
  /** Rendered instead of `title`, for example with a search match highlighted. */
  titleContent?: ReactNode;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Omitted at a large font scale, where the text needs the width. */
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Rendered instead of the icon circle. */
  leading?: ReactNode;
  /** Must not hold a control when `onPress` is set: nested controls are unreachable by screen readers. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, hasDivider, isSelected, isDisabled, onPress, accessibilityLabel } = props;
  const { isTextLarge } = useLayout();

  return (
    <View>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          accessibilityLabel={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.row}
        >
          <ListRowContent {...props} />
        </Touchable>
      ) : (
        <View style={styles.row}>
          <ListRowContent {...props} />
        </View>
      )}
      {hasDivider && <Divider isInset={!isTextLarge && Boolean(icon ?? leading)} />}
    </View>
  );
}

function ListRowContent({
  title,
  titleContent = title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconTone,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDisabled,
}: ListRowProps): ReactElement {
  const { isTextLarge } = useLayout();

  return (
    <>
      {leading ?? (icon && !isTextLarge && <IconCircle icon={icon} tone={iconTone} />)}
      <View style={styles.text}>
        <Text variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
          {titleContent}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {trailing && isTextLarge ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {trailing && !isTextLarge ? <View style={styles.trailing}>{trailing}</View> : null}
      {isSelected !== undefined && !isDisabled && <RadioIndicator isSelected={isSelected} />}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.minTouchTarget,
    paddingVertical: 10,
    borderRadius: radius.badge,
  },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});
