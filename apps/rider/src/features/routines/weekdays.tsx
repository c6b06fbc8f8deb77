import { WEEKDAY_NAMES } from '@campus-ride/domain/time/calendar-dates';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import { maxCompactFontScale, radius, size } from '@campus-ride/ui/theme/tokens';
import { toneColors } from '@campus-ride/ui/theme/tones';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const WEEKDAYS = WEEKDAY_NAMES.map((name, index) => ({ name, isoWeekday: index + 1 }));

const MIN_TOUCH_TARGET_WIDTH = 44;

const CIRCLE_COLORS = {
  checked: { background: 'primary', foreground: 'onPrimary' },
  unchecked: toneColors.neutral,
  omitted: { background: 'background', foreground: 'textSecondary' },
} as const;

export function WeekdaySummary({ weekdays, isActive }: { weekdays: number[]; isActive: boolean }): ReactElement {
  const includedColors = toneColors[isActive ? 'primary' : 'neutral'];
  const includedDays = WEEKDAYS.filter(({ isoWeekday }) => weekdays.includes(isoWeekday));

  return (
    <View accessible role="img" aria-label={includedDays.map(({ name }) => name).join(', ')} style={styles.row}>
      {WEEKDAYS.map((day) => (
        <WeekdayCircle
          key={day.name}
          name={day.name}
          diameter={32}
          {...(includedDays.includes(day) ? includedColors : CIRCLE_COLORS.omitted)}
        />
      ))}
    </View>
  );
}

export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactElement {
  function toggleWeekday(isoWeekday: number): void {
    playHaptic('selection');
    onChange(weekdays.includes(isoWeekday) ? weekdays.filter((day) => day !== isoWeekday) : [...weekdays, isoWeekday]);
  }

  return (
    <View role="group" aria-label="Days" style={[styles.row, styles.picker]}>
      {WEEKDAYS.map(({ name, isoWeekday }) => {
        const isChecked = weekdays.includes(isoWeekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            accessibilityLabel={name}
            aria-checked={isChecked}
            onPress={() => toggleWeekday(isoWeekday)}
            style={styles.touchTarget}
          >
            <WeekdayCircle name={name} diameter={40} {...CIRCLE_COLORS[isChecked ? 'checked' : 'unchecked']} />
          </Touchable>
        );
      })}
    </View>
  );
}

interface WeekdayCircleProps {
  name: string;
  diameter: number;
  background: ColorName;
  foreground: ColorName;
}

function WeekdayCircle({ name, diameter, background, foreground }: WeekdayCircleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={maxCompactFontScale}>
        {name.charAt(0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  // The touch targets are wider than their circles, so the row extends into the page's margins.
  picker: { alignSelf: 'center', width: '102%', minWidth: WEEKDAYS.length * MIN_TOUCH_TARGET_WIDTH },
  touchTarget: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.minTouchTarget },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
