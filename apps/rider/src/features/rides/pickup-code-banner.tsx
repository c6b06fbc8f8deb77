import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDriverName } from '../bookings/format-booking';

const EN_ROUTE_APPEARANCE = { background: 'primarySoft', foreground: 'primary', codeVariant: 'heading' } as const;
const ARRIVED_APPEARANCE = { background: 'primary', foreground: 'onPrimary', codeVariant: 'title' } as const;

/** Becomes the most prominent part of the sheet once the driver has arrived. */
export function PickupCodeBanner({ booking }: { booking: Booking }): ReactElement {
  const { colors } = useTheme();
  const isStacked = useLayout().isTextLarge;
  const { guest, pickupCode, arrivedAt } = booking;
  const { background, foreground, codeVariant } = arrivedAt === null ? EN_ROUTE_APPEARANCE : ARRIVED_APPEARANCE;
  const spokenCode = Array.from(pickupCode).join(' ');

  return (
    <View style={[styles.banner, isStacked ? styles.stack : styles.row, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground} style={styles.title}>
        {guest ? `${getFirstName(guest.name)}’s pickup code` : `Tell ${formatDriverName(booking)} your pickup code`}
      </Text>
      <Text role="img" aria-label={spokenCode} variant={codeVariant} color={foreground} style={styles.code}>
        {pickupCode}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  stack: { flexDirection: 'column-reverse' },
  title: { flexShrink: 1 },
  code: { flexShrink: 0, letterSpacing: spacing.xs, fontVariant: ['tabular-nums'] },
});
