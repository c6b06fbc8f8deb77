import { formatOccurrenceDate } from '@campus-ride/domain/routines/list-occurrences';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { DateTimeField } from '@campus-ride/ui/components/inputs/date-time-field';
import { Switch } from '@campus-ride/ui/components/inputs/switch';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseRoutineTime, formatRoutineTime } from './routine-time';
import type { RoutineDraft } from './use-routine-draft';
import { WeekdayPicker } from './weekdays';

const DEFAULT_DURATION_WEEKS = 12;

export function RoutineScheduleFields({ draft, now }: { draft: RoutineDraft; now: Date }): ReactElement {
  const { settings, updateSettings } = draft;
  const defaultEndDate = formatOccurrenceDate(convertToCampusTime(now).add(DEFAULT_DURATION_WEEKS, 'week').toDate());

  return (
    <View style={styles.fields}>
      <SectionHeader title="Schedule" />
      <DateTimeField
        label="Pickup time"
        mode="time"
        value={parseRoutineTime(settings.time)}
        onChange={(date) => updateSettings({ time: formatRoutineTime(date) })}
      />
      <WeekdayPicker weekdays={settings.weekdays} onChange={(weekdays) => updateSettings({ weekdays })} />
      <View style={styles.row}>
        <Icon icon={Flag} />
        <Text variant="label" style={styles.label}>
          Set an end date
        </Text>
        <Switch
          accessibilityLabel="Set an end date"
          value={settings.endDate !== null}
          onValueChange={(hasEndDate) => updateSettings({ endDate: hasEndDate ? defaultEndDate : null })}
        />
      </View>
      {settings.endDate !== null && (
        <DateTimeField
          label="Last day"
          mode="date"
          value={convertToCampusTime(settings.endDate).toDate()}
          minimumDate={now}
          onChange={(date) => updateSettings({ endDate: formatOccurrenceDate(date) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
