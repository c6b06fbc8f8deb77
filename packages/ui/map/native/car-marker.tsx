import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { CarImage } from '../markers/car-image';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import type { CarMarkerProps } from '../platform-map-props';
import carImageSource from './car-marker.png';
import { convertToLatLng } from './lat-lng';
import { CENTER_ANCHOR } from './view-marker';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);

/** Google Maps rotates an image marker itself. Apple Maps ignores `rotation`, so a child view rotates there. */
export function CarMarker({
  initialPosition,
  motion: { lat, lng, headingDegrees },
  opacity,
}: CarMarkerProps): ReactElement {
  const isGoogleMaps = Platform.OS === 'android';
  const animatedProps = useAnimatedProps(() => ({
    coordinate: { latitude: lat.get(), longitude: lng.get() },
    rotation: headingDegrees.get(),
  }));

  return (
    <AnimatedMarker
      testID="car-marker"
      accessibilityLabel="Car"
      coordinate={convertToLatLng(initialPosition)}
      animatedProps={animatedProps}
      image={isGoogleMaps ? carImageSource : undefined}
      anchor={CENTER_ANCHOR}
      flat
      opacity={opacity}
      zIndex={MARKER_Z_INDEXES.car}
      tracksViewChanges={false}
    >
      {isGoogleMaps ? null : <CarImage headingDegrees={headingDegrees} />}
    </AnimatedMarker>
  );
}
