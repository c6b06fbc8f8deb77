import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { maxCompactFontScale, radius, shadow, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Touchable } from '../buttons/touchable';
import { Text } from '../text/text';

const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Enlarged or numerous labels fit in one row only if each segment's width follows its label.
  const flexBasis = useWindowDimensions().fontScale > 1 || options.length > MAX_EQUAL_SEGMENT_COUNT ? 'auto' : 0;
  const selectedStyle = { backgroundColor: colors.surfaceElevated, boxShadow: shadow.raised };

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, { flexBasis }]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={maxCompactFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  touchTarget: { flexGrow: 1, minHeight: size.minTouchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
});
