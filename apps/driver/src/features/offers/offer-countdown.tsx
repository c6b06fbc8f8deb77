import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { ProgressRing } from '@campus-ride/ui/components/states/progress-ring';
import { Text } from '@campus-ride/ui/components/text/text';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const RING_DIAMETER = 68;
const URGENT_SECONDS = 5;

function calculateProgress(remainingSeconds: number): number {
  return Math.min(1, Math.max(0, (remainingSeconds * SECOND_MS) / OFFER_TIMEOUT_MS));
}

export function OfferCountdown({ expiresAt }: { expiresAt: string }): ReactElement {
  const remainingSeconds = useSecondsUntil(expiresAt);
  const progress = useSharedValue(calculateProgress(remainingSeconds));

  useEffect(() => {
    progress.set(withTiming(calculateProgress(remainingSeconds - 1), { duration: SECOND_MS, easing: Easing.linear }));
  }, [progress, remainingSeconds]);

  return (
    <View accessible role="timer" aria-label={`${formatCount(remainingSeconds, 'second')} to accept`}>
      <ProgressRing
        progress={progress}
        diameter={RING_DIAMETER}
        color={remainingSeconds > URGENT_SECONDS ? 'primary' : 'danger'}
      >
        <Text variant="heading">{remainingSeconds}</Text>
      </ProgressRing>
    </View>
  );
}
