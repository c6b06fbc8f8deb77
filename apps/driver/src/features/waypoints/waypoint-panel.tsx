import { useStartCall } from '@campus-ride/client/calls/use-start-call';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { Badge } from '@campus-ride/ui/components/badge';
import { Divider } from '@campus-ride/ui/components/divider';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { Text } from '@campus-ride/ui/components/text';
import { ToneCircle } from '@campus-ride/ui/components/tone-circle';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { size, spacing } from '@campus-ride/ui/theme/tokens';
import { useIsTextLarge } from '@campus-ride/ui/theme/use-is-text-large';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDriverState } from '../driver-state/use-driver-state';
import { NavigateButton } from '../position/navigate-button';
import { WaitTimer } from './wait-timer';
import { formatWaypointAction, getWaypointKey } from './waypoint-labels';

// A longer stop name takes more than two lines at the title size.
const MAX_TITLE_LENGTH = 22;

export function WaypointPanel({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { location, kind, seatCount, scheduledFor, arrivedAt } = waypoint;
  const action = formatWaypointAction(waypoint);
  const summaryStyle = [styles.summary, useIsTextLarge() && styles.fullWidth];

  return (
    <>
      <View style={styles.header}>
        <LiveRegion announcement={`${action} at ${location.name}`} style={summaryStyle}>
          <Text variant="label" color="primary">
            {action} · {formatCount(seatCount, 'seat')}
          </Text>
          <Text role="heading" variant={location.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
            {location.name}
          </Text>
          {kind === 'dropOff' && <PaymentBadge waypoint={waypoint} />}
          {kind === 'pickup' && scheduledFor !== null && <Badge label={`Booked for ${formatTime(scheduledFor)}`} />}
        </LiveRegion>
        <CallButton waypoint={waypoint} />
        <NavigateButton destination={location} />
      </View>
      {arrivedAt !== null && <WaitTimer arrivedAt={arrivedAt} noShowAllowedAt={waypoint.noShowAllowedAt} />}
      <LaterWaypointList />
    </>
  );
}

/** A guest has no app, so the call goes to the rider who booked for them. */
function CallButton({ waypoint: { bookingId, passengerName, isGuest } }: { waypoint: DriverWaypoint }): ReactElement {
  const startCall = useStartCall();

  return (
    <IconButton
      icon={Phone}
      variant="filled"
      accessibilityLabel={isGuest ? 'Call the booker' : `Call ${passengerName}`}
      onPress={() =>
        startCall({ bookingId, peerName: isGuest ? `${passengerName}’s booker` : passengerName, peerRole: 'rider' })
      }
    />
  );
}

function PaymentBadge({ waypoint: { cashDuePesewas } }: { waypoint: DriverWaypoint }): ReactElement {
  if (cashDuePesewas === 0) return <Badge tone="primary" label="Paid in app" />;
  return <Badge tone="warning" label={`Collect ${formatCedis(cashDuePesewas)}`} />;
}

function LaterWaypointList(): ReactElement | null {
  const laterWaypoints = useDriverState().waypoints.slice(1);

  if (laterWaypoints.length === 0) return null;
  return (
    <View>
      {laterWaypoints.map((waypoint, index) => (
        <Fragment key={getWaypointKey(waypoint)}>
          <Divider isInset={index > 0} />
          <ListRow
            title={waypoint.location.name}
            subtitle={formatWaypointAction(waypoint)}
            leading={
              <ToneCircle tone="neutral" diameter={size.iconCircle}>
                <Text variant="captionStrong">{index + 2}</Text>
              </ToneCircle>
            }
            trailing={waypoint.kind === 'dropOff' && <PaymentBadge waypoint={waypoint} />}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fullWidth: { minWidth: '100%' },
  summary: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
