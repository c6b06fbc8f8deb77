import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { CarImage } from '../markers/car-image';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import { PulseRings } from '../markers/pulse-rings';
import type { CarMarkerProps, ViewMarkerProps } from '../platform-map-props';
import { CalloutObstacle } from './label-obstacles';
import { useMarker } from './use-marker';

export function ViewMarker({ position, anchor, zIndex, children }: ViewMarkerProps): ReactElement {
  const marker = useMarker(position, zIndex);
  const translate = anchor && `${(0.5 - anchor.x) * 100}% ${(0.5 - anchor.y) * 100}%`;

  return (
    <>
      {createPortal(<div style={{ translate }}>{children}</div>, marker.getElement())}
      {anchor && <CalloutObstacle position={position} anchor={anchor} />}
    </>
  );
}

export function CarMarker({
  initialPosition,
  motion: { lat, lng, headingDegrees },
  opacity,
  paintColor,
}: CarMarkerProps): ReactElement {
  const marker = useMarker(initialPosition, MARKER_Z_INDEXES.car);

  useAnimatedReaction(
    () => ({ lat: lat.get(), lng: lng.get() }),
    (position) => marker.setLngLat(position),
  );

  return createPortal(
    <View testID="car-marker" style={{ opacity }}>
      <CarImage headingDegrees={headingDegrees} paintColor={paintColor} />
    </View>,
    marker.getElement(),
  );
}

export function SearchPulse({ position }: { position: Coordinates }): ReactElement {
  return (
    <ViewMarker position={position} zIndex={MARKER_Z_INDEXES.pulse}>
      <PulseRings />
    </ViewMarker>
  );
}
