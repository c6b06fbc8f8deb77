import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { formatPassRemainder } from '@campus-ride/domain/passes/format-pass-remainder';
import type { Pass } from '@campus-ride/domain/passes/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ProgressSegments } from '@campus-ride/ui/components/states/progress-segments';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const PASS_ICONS = { bundle: Ticket, pass: CalendarDays };
const MAX_SEGMENT_COUNT = 30;

export function PassCard({ pass, now }: { pass: Pass; now: Date }): ReactElement {
  const isAtCurrentCampus = useCampus().id === pass.campusId;
  const note = isAtCurrentCampus ? formatNote(pass, now) : 'Valid only at the campus where you bought it';

  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={PASS_ICONS[pass.kind]} />
        <Text variant="label" style={styles.name}>
          {formatPassName(pass)}
        </Text>
        <Badge tone={isAtCurrentCampus ? 'primary' : 'neutral'} label={formatPassRemainder(pass, now)} />
      </View>
      {pass.kind === 'bundle' && <BundleProgress rideCount={pass.rideCount} ridesLeft={pass.ridesLeft} />}
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

function BundleProgress({ rideCount, ridesLeft }: { rideCount: number; ridesLeft: number }): ReactElement {
  const segmentCount = Math.min(rideCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((ridesLeft * segmentCount) / rideCount);
  return <ProgressSegments accessibilityLabel="Rides left" segmentCount={segmentCount} filledCount={filledCount} />;
}

function formatNote(pass: Pass, now: Date): string | null {
  if (pass.kind === 'pass') return `Unlimited rides · Ends ${formatDayAndTime(pass.expiresAt, now)}`;
  return pass.reservedRideCount > 0 ? `${formatCount(pass.reservedRideCount, 'ride')} already booked` : null;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flexGrow: 1 },
});
