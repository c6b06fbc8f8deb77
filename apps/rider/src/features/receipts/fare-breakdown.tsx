import type { OpenEnum } from '@campus-ride/domain/api/open-enum';
import { formatEarlyDropOff } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { formatRideOptions } from '@campus-ride/domain/fares/format-ride-options';
import type { DiscountKind } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { RouteSummary } from '@campus-ride/ui/components/trips/route-summary';
import type { ReactElement } from 'react';
import { RouteCard } from '../bookings/route-card';

const DISCOUNT_NAMES: Record<OpenEnum<DiscountKind>, string> = {
  wallet: 'Wallet discount',
  advance: 'Book-ahead discount',
  unknown: 'Discount',
};

export function FareBreakdown({ booking }: { booking: Booking }): ReactElement {
  const { baseFarePesewas, farePesewas, discountKind, charge, pickedUpAt, endedAt } = booking;
  const distance = formatDistance(booking.distanceMeters, booking.tariff.shortMaxMeters);
  const isEarlyDropOff = booking.dropOffOutcome === 'early';
  const otherSharesPesewas = farePesewas - charge.sharePesewas;

  return (
    <RouteCard routePolyline={isEarlyDropOff ? undefined : booking.routePolyline} mapHeight={140}>
      <RouteSummary
        pickupName={booking.pickup.name}
        pickupDetail={pickedUpAt && formatTime(pickedUpAt)}
        dropOffName={isEarlyDropOff ? formatEarlyDropOff(booking) : booking.dropOff.name}
        dropOffDetail={endedAt && formatTime(endedAt)}
      />
      <Divider />
      <DetailRow label={`${formatRideOptions(booking)} · ${distance}`} value={formatCedis(baseFarePesewas)} />
      {discountKind && (
        <DetailRow
          variant="discount"
          label={DISCOUNT_NAMES[discountKind]}
          value={formatCedis(farePesewas - baseFarePesewas)}
        />
      )}
      {otherSharesPesewas > 0 && <DetailRow label="Your friends’ shares" value={formatCedis(-otherSharesPesewas)} />}
      {charge.passCoverPesewas > 0 && (
        <DetailRow
          variant="discount"
          label={describePassCover(booking)}
          value={formatCedis(-charge.passCoverPesewas)}
        />
      )}
      <DetailRow
        variant="total"
        label={otherSharesPesewas > 0 ? 'Your share' : 'Total'}
        value={formatCedis(charge.amountDuePesewas)}
      />
      <DetailRow variant="muted" label="Reference" value={booking.supportReference} />
    </RouteCard>
  );
}

function describePassCover({ seatCount, isShared }: Booking): string {
  if (seatCount > 1) return `Pass covered 1 of ${seatCount} seats`;
  return isShared ? 'Pass covered your seat' : 'Pass covered 1 shared seat';
}
