import type { EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { calculateEarnedPesewas } from '@campus-ride/domain/earnings/sum-earnings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import Banknote from 'lucide-react-native/icons/banknote';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

interface TripRowProps {
  trip: EarningsTrip;
  now: Date;
  onPress: () => void;
}

export function TripRow({ trip, now, onPress }: TripRowProps): ReactElement {
  const parts = [
    { label: 'Cash', icon: Banknote, amountPesewas: trip.cashPesewas },
    { label: 'Wallet', icon: Wallet, amountPesewas: trip.walletPesewas },
    { label: 'Pass', icon: Ticket, amountPesewas: trip.passPesewas },
    { label: 'Not paid yet', icon: Banknote, amountPesewas: trip.unconfirmedCashPesewas },
    { label: 'Didn’t pay', icon: Banknote, amountPesewas: trip.unpaidCashPesewas + trip.waivedPesewas },
  ].filter(({ amountPesewas }) => amountPesewas > 0);
  const subtitle = `${formatDayAndTime(trip.completedAt, now)} · ${parts.map(({ label }) => label).join(' + ')}`;
  const amount = formatCedis(calculateEarnedPesewas(trip));

  return (
    <ListRow
      hasDivider
      icon={parts[0]?.icon}
      iconTone={trip.unconfirmedCashPesewas > 0 ? 'warning' : 'neutral'}
      title={trip.destinationName}
      subtitle={subtitle}
      trailing={<Text variant="label">{amount}</Text>}
      accessibilityLabel={`${trip.destinationName}, ${subtitle}, ${amount}`}
      onPress={onPress}
    />
  );
}
