import { formatCountdown } from '@campus-ride/client/time/format-countdown';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatDeadline } from '@campus-ride/domain/groups/format-deadline';
import { calculateSecondsUntil } from '@campus-ride/domain/time/durations';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const MAX_COUNTDOWN_SECONDS = 600;

/** Completes `action` with the time of `deadlineAt`, or with a countdown in the last `MAX_COUNTDOWN_SECONDS`. */
export function DeadlineNote({ action, deadlineAt }: { action: string; deadlineAt: string }): ReactElement {
  const now = useServerTime();
  const remainingSeconds = calculateSecondsUntil(new Date(deadlineAt), now);
  const deadline =
    remainingSeconds > MAX_COUNTDOWN_SECONDS
      ? `by ${formatDeadline(deadlineAt, now)}`
      : `within ${formatCountdown(remainingSeconds)}`;

  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      {`${action} ${deadline}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { fontVariant: ['tabular-nums'] },
});
