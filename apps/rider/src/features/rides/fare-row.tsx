import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import type { ReactElement } from 'react';
import { formatChargeMethod } from '../bookings/format-booking';

export function FareRow({ booking }: { booking: Booking }): ReactElement {
  return (
    <DetailRow
      variant="muted"
      label={`${formatRideOptions(booking)} · ${formatChargeMethod(booking)}`}
      value={formatCedis(booking.charge.amountDuePesewas)}
    />
  );
}
