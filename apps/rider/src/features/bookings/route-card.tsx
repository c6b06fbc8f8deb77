import { MapPreview } from '@campus-ride/client/map/map-preview';
import { Card } from '@campus-ride/ui/components/containers/card';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface RouteCardProps {
  routePolyline?: string;
  mapHeight: number;
  children: ReactNode;
}

/** A card that is headed by a map of the route, unless the screen is short. */
export function RouteCard({ routePolyline = '', mapHeight, children }: RouteCardProps): ReactElement {
  const { isShort } = useLayout();

  return (
    <Card style={styles.card}>
      {routePolyline !== '' && !isShort && (
        <View style={styles.map}>
          <MapPreview height={mapHeight} routePolyline={routePolyline} />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // Offsets the card's padding.
  map: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
});
