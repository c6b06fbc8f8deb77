import type { EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import Banknote from 'lucide-react-native/icons/banknote';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

export function TripRow({ trip, today }: { trip: EarningsTrip; today: string }): ReactElement {
  const { cashPesewas, walletPesewas, passPesewas } = trip;
  const payments = [
    { label: 'Cash', icon: Banknote, amountPesewas: cashPesewas },
    { label: 'Wallet', icon: Wallet, amountPesewas: walletPesewas },
    { label: 'Pass', icon: Ticket, amountPesewas: passPesewas },
  ].filter(({ amountPesewas }) => amountPesewas > 0);

  return (
    <ListRow
      hasDivider
      icon={payments[0]?.icon}
      title={trip.destinationName}
      subtitle={`${formatDayAndTime(trip.completedAt, today)} · ${payments.map(({ label }) => label).join(' + ')}`}
      trailing={<Text variant="label">{formatCedis(cashPesewas + walletPesewas + passPesewas)}</Text>}
    />
  );
}
