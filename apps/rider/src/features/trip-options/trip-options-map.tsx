import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import type { Quote } from '@campus-ride/domain/bookings/trip-schemas';
import type { PickupEstimate } from '@campus-ride/domain/dispatch/schemas';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import type { MapContentProps } from '@campus-ride/ui/map/campus-map-props';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { useNearbyCars } from '../drivers/queries';
import type { BookingDraft } from './use-booking-draft';

interface TripOptionsMapProps extends Pick<MapContentProps, 'padding'> {
  draft: BookingDraft;
  quote: Quote | undefined;
  estimate: PickupEstimate | undefined;
}

/** Holds the cars, so that their updates do not re-render the sheet. */
export function TripOptionsMap({ draft, quote, estimate, padding }: TripOptionsMapProps): ReactElement {
  const { pickup, dropOff, seatCount, isShared, scheduledFor } = draft;
  // On a short screen the map is so small that one car would cover the route.
  const { isShort } = useLayout();
  const nearbyCars = useNearbyCars(pickup, { isEnabled: scheduledFor === null && !isShort });
  const selectedEstimate = isShared && seatCount < MAX_SEAT_COUNT ? estimate?.shared : estimate?.ownCar;

  return (
    <ConnectedMap
      padding={padding}
      cars={nearbyCars}
      routes={quote && [{ polyline: quote.routePolyline }]}
      waypoints={[
        { ...pickup, kind: 'pickup', etaLabel: selectedEstimate && formatEta(selectedEstimate.pickupEtaSeconds) },
        { ...dropOff, kind: 'dropOff' },
      ]}
    />
  );
}
