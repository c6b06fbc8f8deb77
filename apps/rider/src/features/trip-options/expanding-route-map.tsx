import { MapPreview } from '@campus-ride/client/map/map-preview';
import { radius } from '@campus-ride/ui/theme/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_HEIGHT = 112;

/** Takes the height that its siblings leave, and draws nothing in less than `MIN_HEIGHT`. */
export function ExpandingRouteMap({ routePolyline }: { routePolyline: string }): ReactElement {
  const [height, setHeight] = useState(0);

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_HEIGHT && (
        <View style={StyleSheet.absoluteFill}>
          <MapPreview height={height} routePolyline={routePolyline} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
});
