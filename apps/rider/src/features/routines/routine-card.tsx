import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useIsOnline } from '@campus-ride/client/query/use-is-online';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { formatDay, formatTime } from '@campus-ride/domain/time/campus-time';
import { Banner } from '@campus-ride/ui/components/banner';
import { Card } from '@campus-ride/ui/components/card';
import { Divider } from '@campus-ride/ui/components/divider';
import { RouteSummary } from '@campus-ride/ui/components/route-summary';
import { Switch } from '@campus-ride/ui/components/switch';
import { Text } from '@campus-ride/ui/components/text';
import { Touchable } from '@campus-ride/ui/components/touchable';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRideOptions } from '../bookings/format-booking';
import { useSetRoutineStatusMutation } from './queries';
import { openRoutineEditor } from './routine-routes';
import { parseRoutineTime } from './routine-time';
import { WeekdaySummary } from './weekdays';

function describeNextRide({ status, nextRideAt }: Routine, now: Date): string {
  if (status === 'paused') return 'Paused';
  if (nextRideAt === null) return 'Ended';
  return `Next ride ${formatDay(nextRideAt, now).replace(/^(Today|Tomorrow)$/, (day) => day.toLowerCase())}`;
}

export function RoutineCard({ routine, now }: { routine: Routine; now: Date }): ReactElement {
  const { id, pickup, dropOff, farePesewas } = routine;
  const isOnline = useIsOnline();
  const statusMutation = useSetRoutineStatusMutation(id);
  const isRunning = routine.nextRideAt !== null;
  const timeText = formatTime(parseRoutineTime(routine.time));
  const [clockTime, meridiem] = timeText.split(' ');
  const timeColor = isRunning ? 'text' : 'textSecondary';
  const name = `${timeText} routine to ${dropOff.name}`;
  const summary = `${describeNextRide(routine, now)} · ${formatRideOptions(routine)}`;

  return (
    <View style={styles.container}>
      <Touchable accessibilityLabel={`${name}, from ${pickup.name}, ${summary}`} onPress={() => openRoutineEditor(id)}>
        <Card>
          <View style={styles.header}>
            <Text variant="title" color={timeColor}>
              {clockTime}{' '}
              <Text variant="label" color={timeColor}>
                {meridiem}
              </Text>
            </Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
          <WeekdaySummary weekdays={routine.weekdays} isActive={isRunning} />
          <Divider />
          <RouteSummary
            pickupName={pickup.name}
            dropOffName={dropOff.name}
            dropOffDetail={farePesewas === null ? 'Unavailable' : formatCedis(farePesewas)}
          />
        </Card>
      </Touchable>
      <View style={styles.switch}>
        <Switch
          accessibilityLabel={name}
          value={routine.status === 'active'}
          isDisabled={!isOnline || statusMutation.isPending}
          onValueChange={(isActive) => statusMutation.mutate(isActive ? 'active' : 'paused')}
        />
      </View>
      {statusMutation.error && <Banner tone="danger" title={getErrorMessage(statusMutation.error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  header: { paddingRight: 56 },
  // Laid over the card instead of inside it, because screen readers cannot reach a nested control.
  switch: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
