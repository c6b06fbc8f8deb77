import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { Switch } from '@campus-ride/ui/components/inputs/switch';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BookedRideDialog, listBookedRideTimes } from './booked-ride-dialog';
import { describeNextRide, formatRoutinePrice, listRoutineNotices } from './describe-routine';
import { useSetRoutineStatusMutation } from './queries';
import { openRoutineDates, openRoutineEditor } from './routine-routes';
import { parseRoutineTime } from './routine-time';
import { WeekdaySummary } from './weekdays';

const SWITCH_CLEARANCE = 56;

interface RoutineCardProps {
  routine: Routine;
  now: Date;
}

export function RoutineCard({ routine, now }: RoutineCardProps): ReactElement {
  const { id, dropOff } = routine;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { hasMobileMoney } = useFeatures();
  const statusMutation = useSetRoutineStatusMutation(id);
  const bookedRideTimesMs = listBookedRideTimes(statusMutation.error);
  const name = `${formatTime(parseRoutineTime(routine.time))} routine to ${dropOff.name}`;

  return (
    <View style={styles.container}>
      <View>
        <RoutineSummary routine={routine} now={now} />
        <Pressable
          role="button"
          aria-label={`Edit the ${name}`}
          onPress={() => openRoutineEditor(id)}
          style={({ pressed }) => [styles.editButton, pressed && { backgroundColor: colors.background, opacity: 0.3 }]}
        />
      </View>
      <View style={styles.switch}>
        <Switch
          accessibilityLabel={name}
          value={routine.status === 'active'}
          isDisabled={!isOnline || statusMutation.isPending}
          onValueChange={(isActive) => statusMutation.mutate({ status: isActive ? 'active' : 'paused' })}
        />
      </View>
      {bookedRideTimesMs.length > 0 ? (
        <BookedRideDialog
          change="Pause"
          rideTimesMs={bookedRideTimesMs}
          onSelect={(bookedRideAction) => statusMutation.mutate({ status: 'paused', bookedRideAction })}
          onClose={statusMutation.reset}
        />
      ) : (
        statusMutation.error && <Banner tone="danger" title={getErrorMessage(statusMutation.error)} />
      )}
      {listRoutineNotices(routine, now, hasMobileMoney).map(({ subject, ...notice }) => (
        <Banner
          key={notice.message}
          {...notice}
          onPress={() => (subject === 'payment' ? router.navigate('/wallet') : openRoutineDates(id))}
        />
      ))}
    </View>
  );
}

function RoutineSummary({ routine, now }: RoutineCardProps): ReactElement {
  const { pickup, dropOff, payment } = routine;
  const hasNextRide = routine.status === 'active' && routine.nextRideAt !== null;
  const [clockTime, meridiem] = formatTime(parseRoutineTime(routine.time)).split(' ');
  const timeColor = hasNextRide ? 'text' : 'textSecondary';
  const summary = `${describeNextRide(routine, now)} · ${formatRideOptions(routine)}`;

  return (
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
      <WeekdaySummary weekdays={routine.weekdays} isActive={hasNextRide} />
      <Divider />
      <RouteSummary pickupName={pickup.name} dropOffName={dropOff.name} dropOffDetail={formatRoutinePrice(payment)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  header: { paddingRight: SWITCH_CLEARANCE },
  // Both controls lie over the card, because screen readers cannot reach content that is nested in a button.
  editButton: { position: 'absolute', inset: 0, borderRadius: radius.card },
  switch: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
