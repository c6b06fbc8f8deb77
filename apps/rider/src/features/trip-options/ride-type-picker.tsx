import type { PickupEstimate, TripEstimate } from '@campus-ride/domain/dispatch/schemas';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { formatArrivalTime } from '@campus-ride/domain/time/format-eta';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RideTypeOption } from './ride-type-option';
import { priceDraft, type BookingDraft } from './use-booking-draft';

interface RideTypePickerProps {
  draft: BookingDraft;
  tariff: Tariff;
  estimate: PickupEstimate | undefined;
}

export function RideTypePicker({ draft, tariff, estimate }: RideTypePickerProps): ReactElement {
  const sharedPrice = priceDraft(tariff, { ...draft, isShared: true });
  const ownCarPrice = priceDraft(tariff, { ...draft, isShared: false });
  const canShare = sharedPrice.fare.isShared;
  const isSharedSelected = draft.isShared && canShare;

  function selectRideType(isShared: boolean): void {
    playHaptic('selection');
    draft.updateOptions({ isShared });
  }

  return (
    <View role="radiogroup" aria-label="Ride type">
      <RideTypeOption
        isShared
        description={canShare ? (describeEstimate(estimate?.shared) ?? 'Others may join') : 'Four seats is a whole car'}
        price={canShare ? sharedPrice : null}
        isSelected={isSharedSelected}
        onSelect={() => selectRideType(true)}
      />
      <RideTypeOption
        isShared={false}
        description={describeEstimate(estimate?.ownCar) ?? 'No other stops'}
        price={ownCarPrice}
        badgeLabel={ownCarPrice.fare.farePesewas < sharedPrice.fare.farePesewas ? 'Cheaper' : null}
        isSelected={!isSharedSelected}
        onSelect={() => selectRideType(false)}
      />
    </View>
  );
}

/** `estimate` is undefined while unknown, and null when no car can take the trip now. */
function describeEstimate(estimate: TripEstimate | null | undefined): string | null {
  if (estimate === undefined) return null;
  if (estimate === null) return 'No free car just now';

  const earliestTime = formatArrivalTime(estimate.earliestArrivalAt);
  const latestTime = formatArrivalTime(estimate.latestArrivalAt);
  return earliestTime === latestTime ? `Arrive ${earliestTime}` : `Arrive ${earliestTime}–${latestTime}`;
}
