import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Payout } from '@campus-ride/domain/payouts/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatDay, formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { Tone } from '@campus-ride/ui/theme/tones';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';

const STATUS_BADGES: Record<Payout['status'], { label: string; tone: Tone } | null> = {
  pending: { label: 'Sending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'primary' },
  failed: { label: 'Failed', tone: 'danger' },
  reversed: { label: 'Returned', tone: 'danger' },
  unknown: null,
};

function formatPayoutTitle({ method, phone }: Payout): string {
  if (method === 'manualReceipt') return 'You paid the operator';
  if (method === 'manualPayment') return 'Paid to you by hand';
  return phone ? `To ${formatPhoneNumber(phone)}` : 'Payout';
}

export function PayoutRow({ payout, now }: { payout: Payout; now: Date }): ReactElement {
  const badge = STATUS_BADGES[payout.status];
  const isReturned = payout.status === 'failed' || payout.status === 'reversed';

  return (
    <ListRow
      hasDivider
      icon={payout.method === 'manualReceipt' ? ArrowUpRight : ArrowDownLeft}
      title={formatPayoutTitle(payout)}
      subtitle={
        isReturned
          ? `${formatDay(payout.createdAt, now)} · Back in your balance`
          : formatDayAndTime(payout.createdAt, now)
      }
      trailing={
        <View style={styles.trailing}>
          <Text variant="label">{formatCedis(payout.amountPesewas)}</Text>
          <View>{badge && <Badge {...badge} />}</View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
