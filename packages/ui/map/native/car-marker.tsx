import { useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { CarImage } from '../markers/car-image';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import { PaintedCar } from '../markers/painted-car';
import type { CarMarkerProps } from '../platform-map-props';
import carImageSource from './car-marker.png';
import { convertToLatLng } from './lat-lng';
import { CENTER_ANCHOR } from './view-marker';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);

/** Google Maps rotates a marker itself. Apple Maps ignores `rotation`, so a child view rotates there. */
export function CarMarker({
  initialPosition,
  motion: { lat, lng, headingDegrees },
  opacity,
  paintColor,
}: CarMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const isGoogleMaps = Platform.OS === 'android';
  const animatedProps = useAnimatedProps(() => ({
    coordinate: { latitude: lat.get(), longitude: lng.get() },
    rotation: headingDegrees.get(),
  }));

  function renderCar(): ReactElement | null {
    if (!isGoogleMaps) return <CarImage headingDegrees={headingDegrees} paintColor={paintColor} />;
    if (!paintColor) return null;
    // As in `ViewMarker`, the layout event draws the view into the marker's bitmap once.
    return (
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        <PaintedCar paintColor={paintColor} />
      </View>
    );
  }

  return (
    <AnimatedMarker
      key={paintColor}
      ref={markerRef}
      testID="car-marker"
      accessibilityLabel="Car"
      coordinate={convertToLatLng(initialPosition)}
      animatedProps={animatedProps}
      image={isGoogleMaps && !paintColor ? carImageSource : undefined}
      anchor={CENTER_ANCHOR}
      flat
      opacity={opacity}
      zIndex={MARKER_Z_INDEXES.car}
      tracksViewChanges={false}
    >
      {renderCar()}
    </AnimatedMarker>
  );
}
