import type { OpenEnum } from '@campus-ride/domain/api/open-enum';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import type { DiscountKind } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

const DISCOUNT_NAMES: Record<OpenEnum<DiscountKind>, string> = {
  wallet: 'Wallet discount',
  advance: 'Book-ahead discount',
  unknown: 'Discount',
};

interface FareRow {
  label: string;
  value: string;
  variant?: 'discount' | 'total' | 'muted';
}

function describePassCover({ seatCount, isShared }: Booking): string {
  if (seatCount > 1) return `Pass covered 1 of ${seatCount} seats`;
  return isShared ? 'Pass covered your seat' : 'Pass covered 1 shared seat';
}

export function listFareRows(booking: Booking): FareRow[] {
  const { baseFarePesewas, farePesewas, discountKind, charge } = booking;
  const distance = formatDistance(booking.distanceMeters, booking.tariff.shortMaxMeters);
  const otherSharesPesewas = farePesewas - charge.sharePesewas;

  const rows: FareRow[] = [
    { label: `${formatRideOptions(booking)} · ${distance}`, value: formatCedis(baseFarePesewas) },
  ];
  if (discountKind) {
    rows.push({
      variant: 'discount',
      label: DISCOUNT_NAMES[discountKind],
      value: formatCedis(farePesewas - baseFarePesewas),
    });
  }
  if (otherSharesPesewas > 0) rows.push({ label: 'Your friends’ shares', value: formatCedis(-otherSharesPesewas) });
  if (charge.passCoverPesewas > 0) {
    rows.push({ variant: 'discount', label: describePassCover(booking), value: formatCedis(-charge.passCoverPesewas) });
  }
  return [
    ...rows,
    {
      variant: 'total',
      label: otherSharesPesewas > 0 ? 'Your share' : 'Total',
      value: formatCedis(charge.amountDuePesewas),
    },
    { variant: 'muted', label: 'Reference', value: booking.supportReference },
  ];
}
