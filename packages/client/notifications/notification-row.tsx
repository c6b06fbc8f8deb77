import type { Notification } from '@campus-ride/domain/notifications/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import type { Tone } from '@campus-ride/ui/theme/tones';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openTarget } from './notification-target';

const KIND_SYMBOLS: Record<Notification['kind'], { icon: LucideIcon; tone: Tone }> = {
  driverAssigned: { icon: CarFront, tone: 'primary' },
  driverArriving: { icon: CarFront, tone: 'primary' },
  driverArrived: { icon: MapPin, tone: 'primary' },
  driverDelayed: { icon: Hourglass, tone: 'warning' },
  rideCheck: { icon: ShieldAlert, tone: 'warning' },
  rematching: { icon: Search, tone: 'warning' },
  noDriverWarning: { icon: Search, tone: 'warning' },
  offDuty: { icon: Search, tone: 'warning' },
  noDriver: { icon: CircleX, tone: 'danger' },
  noShow: { icon: CircleX, tone: 'danger' },
  bookingReminder: { icon: Clock, tone: 'neutral' },
  bookingCancelled: { icon: CircleX, tone: 'danger' },
  routineBooked: { icon: Repeat, tone: 'neutral' },
  routineSkipped: { icon: Repeat, tone: 'warning' },
  routinePaused: { icon: Repeat, tone: 'warning' },
  missedCall: { icon: PhoneMissed, tone: 'warning' },
  message: { icon: MessageCircle, tone: 'warning' },
  incidentUpdate: { icon: ShieldCheck, tone: 'primary' },
  groupInvite: { icon: Users, tone: 'primary' },
  groupUpdate: { icon: Users, tone: 'neutral' },
  requote: { icon: Users, tone: 'warning' },
  guestSmsRefused: { icon: CircleX, tone: 'warning' },
  paymentFailed: { icon: Wallet, tone: 'danger' },
  cashExpected: { icon: Banknote, tone: 'warning' },
  cashFallback: { icon: Banknote, tone: 'warning' },
  walletUpdate: { icon: Wallet, tone: 'neutral' },
  unknown: { icon: Bell, tone: 'neutral' },
};

export function NotificationRow({ notification, now }: { notification: Notification; now: Date }): ReactElement {
  const { kind, title, body, target, isRead, createdAt } = notification;
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  const time = formatDayAndTime(createdAt, now);
  const accessibilityLabel = `${isRead ? '' : 'New. '}${title}. ${body} ${time}`;

  const content = (
    <>
      {!isTextLarge && <IconCircle {...KIND_SYMBOLS[kind]} />}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {body}
        </Text>
        <Text variant="badge" color={isRead ? 'textSecondary' : 'primary'} style={styles.time}>
          {time}
        </Text>
      </View>
      <View style={[styles.unreadDot, !isRead && { backgroundColor: colors.primary }]} />
    </>
  );

  if (target.type === 'unknown') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => openTarget(target)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  time: { marginTop: spacing.xxs },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill },
});
