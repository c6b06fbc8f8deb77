import { ConnectedMap } from '@campus-ride/client/map/connected-map';
import type { DriverState, DriverWaypoint, Offer } from '@campus-ride/domain/dispatch/driver-state';
import { formatEta } from '@campus-ride/domain/time/format-eta';
import type { MapContentProps, MapWaypoint } from '@campus-ride/ui/map/campus-map-props';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';
import { useCarPosition } from '../position/use-car-position';
import { useLegProgress } from '../position/use-leg-progress';

type MapTarget = Pick<DriverWaypoint, 'kind' | 'location' | 'leg'> & { arrivedAt?: string | null };

function listTargets({ waypoints, waitingSuggestion }: DriverState, offer: Offer | null): MapTarget[] {
  if (offer) {
    return [
      { kind: 'pickup', location: offer.pickup, leg: offer.pickupLeg },
      { kind: 'dropOff', location: offer.dropOff, leg: offer.tripLeg },
    ];
  }
  return waitingSuggestion ? [{ kind: 'pickup', ...waitingSuggestion }] : waypoints;
}

export function DriveMap({ padding, offer }: Pick<MapContentProps, 'padding'> & { offer: Offer | null }): ReactElement {
  const state = useDriverState();
  const targets = listTargets(state, offer);
  const [nextTarget, ...laterTargets] = targets;
  const currentLeg = nextTarget && !nextTarget.arrivedAt ? nextTarget.leg : null;
  const carPosition = useCarPosition();
  const progress = useLegProgress(currentLeg);

  const hasUnmappedPart = currentLeg?.hasUnmappedPart === true;
  const carRoute = currentLeg
    ? { polyline: currentLeg.polyline, isDotted: offer !== null || hasUnmappedPart }
    : undefined;
  const etaLabel = progress && !hasUnmappedPart ? formatEta(progress.etaSeconds) : null;
  const waypoints = targets.map(({ kind, location: { lat, lng, name } }, index): MapWaypoint => {
    if (index === 0) return { kind, lat, lng, name, etaLabel };
    return offer ? { kind, lat, lng, name } : { kind, lat, lng, sequenceNumber: index + 1 };
  });

  // The camera fits an offer's whole trip by default. While driving it fits only the way to the next waypoint.
  const cameraPoints =
    carPosition && !offer ? [carPosition, ...(progress?.remainingPath ?? []), ...waypoints.slice(0, 1)] : undefined;

  return (
    <ConnectedMap
      padding={padding}
      cameraKey={`${offer?.id ?? ''}:${targets.length}`}
      cameraPoints={cameraPoints}
      cars={
        carPosition ? [{ markerId: 'ownCar', colorName: state.vehicle.color, ...carPosition, route: carRoute }] : []
      }
      waypoints={waypoints}
      routes={laterTargets.flatMap(({ leg }) => (leg ? { polyline: leg.polyline, isDotted: leg.hasUnmappedPart } : []))}
    />
  );
}
