import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { useTheme } from '../../theme/use-theme';
import type { Size } from '../camera/projection';
import type { ViewMarkerProps } from '../platform-map-props';
import { convertToLatLng } from './lat-lng';

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps reads `anchor` and Apple Maps reads `centerOffset`. */
export function ViewMarker({
  position,
  anchor = CENTER_ANCHOR,
  zIndex,
  contentKey,
  children,
}: ViewMarkerProps): ReactElement {
  const { isDark } = useTheme();
  const markerRef = useRef<MapMarker>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  // With `tracksViewChanges`, Android redraws the marker continuously (react-native-maps issue 5402).
  // Instead, a new key remounts the marker, and its layout event redraws it once.
  function handleLayout(event: LayoutChangeEvent): void {
    setSize(event.nativeEvent.layout);
    markerRef.current?.redraw();
  }

  return (
    <Marker
      // Apple Maps never shrinks a marker, so shorter content would be off its anchor.
      key={[contentKey, isDark].join()}
      ref={markerRef}
      coordinate={convertToLatLng(position)}
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      tracksViewChanges={false}
    >
      <View aria-hidden collapsable={false} onLayout={handleLayout}>
        {children}
      </View>
    </Marker>
  );
}
