import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { maxCompactFontScale, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Banknote from 'lucide-react-native/icons/banknote';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPayerName } from '../driver-state/format-payer-name';
import { MessageShortcuts } from '../messages/message-shortcuts';
import { NavigateButton } from '../position/navigate-button';
import { LaterWaypointList } from './later-waypoint-list';
import { StallBanner } from './stall-banner';
import { UnmappedRouteBanner } from './unmapped-route-banner';
import { useIsPickupTimedOut } from './use-is-pickup-timed-out';
import { usePassengerCall } from './use-passenger-call';
import { WaitTimer } from './wait-timer';
import { formatPaymentInstruction, formatWaypointAction, hasLongStopName } from './waypoint-labels';

export function WaypointPanel({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { kind, arrivedAt, noShowAllowedAt, passengerName, pickupNote } = waypoint;
  const isPickupTimedOut = useIsPickupTimedOut(waypoint);

  if (isPickupTimedOut) {
    return (
      <>
        <Headline
          title={`${passengerName}’s pickup has probably gone to another driver`}
          subtitle="Your location hasn’t been reaching us. We’ll know as soon as you’re connected again."
        />
        <LaterWaypointList />
      </>
    );
  }
  return (
    <>
      <StallBanner />
      <WaypointHeader waypoint={waypoint} />
      <UnmappedRouteBanner waypoint={waypoint} />
      {pickupNote !== null && <Banner icon={MapPin} title={pickupNote} message="Pickup note" />}
      {arrivedAt !== null && <WaitTimer arrivedAt={arrivedAt} noShowAllowedAt={noShowAllowedAt} />}
      {kind === 'pickup' && !waypoint.isAccountless && <MessageShortcuts waypoint={waypoint} />}
      {kind === 'dropOff' && <PaymentBanner waypoint={waypoint} />}
      <LaterWaypointList />
    </>
  );
}

function WaypointHeader({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { location, kind, seatCount, scheduledFor } = waypoint;
  const action = formatWaypointAction(waypoint);
  const call = usePassengerCall(waypoint);
  const isStacked = useLayout().isTextLarge || hasLongStopName(waypoint);
  const title = (
    <Text role="heading" variant={isStacked ? 'heading' : 'title'}>
      {location.name}
    </Text>
  );

  return (
    <LiveRegion announcement={`${action} at ${location.name}`} style={styles.region}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text variant="label" color="primary" maxFontSizeMultiplier={maxCompactFontScale}>
            {action} · {formatCount(seatCount, 'seat')}
          </Text>
          {!isStacked && title}
          {kind === 'pickup' && scheduledFor !== null && <Badge label={`Booked for ${formatTime(scheduledFor)}`} />}
        </View>
        {call && (
          <IconButton icon={Phone} variant="filled" accessibilityLabel={call.label} onPress={call.callPassenger} />
        )}
        <NavigateButton destination={location} />
      </View>
      {isStacked && title}
    </LiveRegion>
  );
}

function PaymentBanner({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const title = formatPaymentInstruction(waypoint);

  if (waypoint.cashDuePesewas === 0) {
    return <Banner tone="primary" icon={Wallet} title={title} message="Nothing to collect" />;
  }
  return <Banner icon={Banknote} title={title} message={`${formatPayerName(waypoint)} pays in cash`} />;
}

const styles = StyleSheet.create({
  region: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
