import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { RiderSosButton } from '@campus-ride/client/sos/rider-sos-button';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  formatEscalationNotice,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import type { RideCheck } from '@campus-ride/domain/ride-checks/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Card } from '@campus-ride/ui/components/containers/card';
import { FieldError } from '@campus-ride/ui/components/inputs/field-error';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCurrentRideCheck } from './find-current-ride-check';
import { useAnswerRideCheckMutation } from './queries';

interface RideCheckCardProps {
  booking: Booking;
  getCarPosition?: () => CarPosition | null;
}

/** A card and not a dialog, because a native modal would cover the SOS screen that it opens. */
export function RideCheckCard(props: RideCheckCardProps): ReactElement | null {
  const rideCheck = findCurrentRideCheck(props.booking, useServerTime(MINUTE_MS));
  return rideCheck && <OpenRideCheck key={rideCheck.id} rideCheck={rideCheck} {...props} />;
}

function OpenRideCheck({
  rideCheck,
  booking,
  getCarPosition,
}: RideCheckCardProps & { rideCheck: RideCheck }): ReactElement {
  const { colors } = useTheme();
  const answerMutation = useAnswerRideCheckMutation(booking.id);
  const message = `${EXPLANATION_BY_RIDE_CHECK_REASON[rideCheck.reason]} ${formatEscalationNotice(rideCheck)}`;
  useEffect(() => playHaptic('warning'), []);

  return (
    <Card variant="filled" style={{ backgroundColor: colors.warningSoft }}>
      <LiveRegion role="alert" announcement={`${RIDE_CHECK_QUESTION} ${message}`} style={styles.text}>
        <Text role="heading" variant="heading">
          {RIDE_CHECK_QUESTION}
        </Text>
        <Text variant="caption">{message}</Text>
      </LiveRegion>
      {answerMutation.error && <FieldError message={getErrorMessage(answerMutation.error)} />}
      <View style={styles.actions}>
        <TapGuard>
          <Button
            size="compact"
            label="I’m OK"
            isLoading={answerMutation.isPending}
            onPress={() => answerMutation.mutate(rideCheck.id)}
            style={styles.answer}
          />
        </TapGuard>
        <RiderSosButton booking={booking} getCarPosition={getCarPosition} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  answer: { flex: 1 },
});
