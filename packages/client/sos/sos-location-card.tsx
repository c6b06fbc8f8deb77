import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { describePosition } from '@campus-ride/domain/sos/describe-position';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../campuses/use-campus';
import { MapPreview } from '../map/map-preview';
import { formatLocationCaption } from './describe-sos';
import type { StoredSosEvent } from './stored-sos-events';

const MAP_HEIGHT = 132;

function describeLocation(campus: Campus, { report: { position }, details: { trip } }: StoredSosEvent): string {
  if (!position) return trip ? `Going from ${trip.pickupName} to ${trip.dropOffName}` : campus.name;
  return describePosition(campus.stops, position) ?? `GPS ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
}

export function SosLocationCard({ event, now }: { event: StoredSosEvent; now: Date }): ReactElement {
  const { colors } = useTheme();
  const campus = useCampus();
  // On a short phone the words come first, since the map would push them out of view.
  const flexDirection = useLayout().isShort ? 'column-reverse' : 'column';
  const { position } = event.report;

  return (
    <View style={[styles.card, { flexDirection, backgroundColor: colors.surfaceMuted }]}>
      {position && <MapPreview height={MAP_HEIGHT} sosPosition={position} />}
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {formatLocationCaption(event.report, now)}
        </Text>
        <Text variant="label">{describeLocation(campus, event)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
