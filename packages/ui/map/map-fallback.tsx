import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../components/buttons/chip';
import { ListRow } from '../components/containers/list-row';
import { Badge } from '../components/symbols/badge';
import { Icon } from '../components/symbols/icon';
import { Text } from '../components/text/text';
import { WaypointSymbol } from '../components/trips/waypoint-symbol';
import { radius, size, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import type { MapContentProps } from './campus-map-props';

interface MapFallbackProps extends MapContentProps {
  reason: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the map, and renders its content as text. */
export function MapFallback({ reason, action, padding, fallback, ...content }: MapFallbackProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ScrollView style={[styles.visibleArea, padding]} contentContainerStyle={styles.content}>
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        <View style={styles.header}>
          <Icon icon={MapPinOff} color="textSecondary" />
          <Text variant="captionStrong" color="textSecondary" style={styles.reason}>
            {reason}
          </Text>
          {action && <Chip {...action} />}
        </View>
        {fallback ?? <WaypointList {...content} />}
      </View>
    </ScrollView>
  );
}

function WaypointList({ waypoints = [], cars = [] }: Pick<MapContentProps, 'waypoints' | 'cars'>): ReactElement {
  const staleLabel = cars.find((car) => car.staleLabel)?.staleLabel;

  return (
    <>
      {waypoints.map(({ kind, name, etaLabel }, index) => (
        <ListRow
          key={index}
          leading={
            <View style={styles.symbol}>
              <WaypointSymbol kind={kind} />
            </View>
          }
          title={name ?? (kind === 'pickup' ? 'Pickup' : 'Drop-off')}
          trailing={etaLabel ? <Badge label={etaLabel} tone="primary" /> : null}
        />
      ))}
      {staleLabel ? (
        <Text variant="captionStrong" color="warning" style={styles.staleLabel}>
          {staleLabel}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  visibleArea: { position: 'absolute' },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: {
    width: '100%',
    maxWidth: size.contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.button },
  reason: { flex: 1 },
  symbol: { width: size.icon, alignItems: 'center' },
  staleLabel: { paddingBottom: spacing.sm },
});
