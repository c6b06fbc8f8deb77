import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import type { ReactElement } from 'react';
import { PAYMENT_METHOD_NAMES } from '../bookings/format-booking';

export function FareRow({ booking }: { booking: Booking }): ReactElement {
  const { paymentMethod, remainderMethod, amountDuePesewas } = booking.charge;
  const hasRemainder = paymentMethod === 'pass' && amountDuePesewas > 0;
  const methodName = hasRemainder ? `Pass and ${remainderMethod}` : PAYMENT_METHOD_NAMES[paymentMethod];

  return (
    <DetailRow
      variant="muted"
      label={`${formatRideOptions(booking)} · ${methodName}`}
      value={formatCedis(amountDuePesewas)}
    />
  );
}
