import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '../components/buttons/icon-button';
import { applyOpacity } from '../theme/apply-opacity';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import type { Size } from './camera/projection';
import { useMapCamera } from './camera/use-map-camera';
import type { CampusMapProps } from './campus-map-props';
import { CenterPin } from './center-pin';
import { MapAttribution } from './map-attribution';
import { PlatformMap } from './platform-map';

const MIN_VISIBLE_LENGTH = 48;
const MIN_UNPADDED_HEIGHT = 8;
const SCRIM_OPACITY = 0.9;

/** Fills its parent. Screens use `ConnectedMap`, which loads the data and handles failure. */
export function CampusMap(props: CampusMapProps): ReactElement {
  const { pin, onError } = props;
  const [size, setSize] = useState<Size>(useWindowDimensions());
  // Google Maps throws when it fits a region into no area, as it would in a split-screen window.
  const maxBottomPadding = Math.max(size.height - props.padding.top - MIN_UNPADDED_HEIGHT, 0);
  const padding = { ...props.padding, bottom: Math.min(props.padding.bottom, maxBottomPadding) };
  const visibleSize = {
    width: Math.max(size.width - padding.left - padding.right, MIN_VISIBLE_LENGTH),
    height: Math.max(size.height - padding.top - padding.bottom, MIN_VISIBLE_LENGTH),
  };
  const { camera, isFollowing, stopFollowing, resumeFollowing } = useMapCamera(props, visibleSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a screen has no size while another screen covers it.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <ErrorBoundary fallback={null} onError={onError}>
        <PlatformMap
          {...props}
          padding={padding}
          camera={camera}
          isFollowing={isFollowing}
          visibleSize={visibleSize}
          onGesture={stopFollowing}
        />
      </ErrorBoundary>
      <TopScrim height={padding.top} />
      <View style={[styles.visibleArea, padding]}>
        <MapAttribution />
        {pin && <CenterPin isValid={pin.isValid} isMoving={pin.isMoving} />}
        {!pin && !isFollowing && (
          <View style={styles.recenterButton}>
            <IconButton
              icon={LocateFixed}
              variant="floating"
              accessibilityLabel="Recentre the map"
              onPress={resumeFollowing}
            />
          </View>
        )}
      </View>
    </View>
  );
}

/** Fades the map's labels under the status bar and the top controls. */
function TopScrim({ height }: { height: number }): ReactElement {
  const { mapLand } = useTheme().colors;
  const backgroundImage = `linear-gradient(${applyOpacity(mapLand, SCRIM_OPACITY)}, ${applyOpacity(mapLand, 0)})`;

  return <View style={[styles.scrim, { height, backgroundImage }]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { pointerEvents: 'none' },
  visibleArea: { position: 'absolute', pointerEvents: 'box-none' },
  recenterButton: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
});
