import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Badge } from '@campus-ride/ui/components/badge';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { Text } from '@campus-ride/ui/components/text';
import CarFront from 'lucide-react-native/icons/car-front';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { openBooking } from './booking-routes';
import { formatPhase } from './format-booking';

export function PastBookingRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const isCompleted = booking.status === 'completed';
  const endTime = formatDayAndTime(booking.endedAt ?? booking.createdAt, now);
  const outcome = isCompleted ? formatCedis(booking.charge.amountDuePesewas) : formatPhase(booking);

  return (
    <ListRow
      icon={isCompleted ? CarFront : X}
      iconTone={isCompleted ? 'primary' : 'neutral'}
      title={booking.dropOff.name}
      subtitle={endTime}
      trailing={isCompleted ? <Text variant="label">{outcome}</Text> : <Badge label={outcome} />}
      accessibilityLabel={`${booking.dropOff.name}, ${endTime}, ${outcome}`}
      hasDivider
      onPress={() => openBooking(booking.id)}
    />
  );
}
