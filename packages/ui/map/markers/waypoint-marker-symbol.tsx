import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/text';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import type { MapWaypoint } from '../campus-map-props';

/** A green disc for a pickup and a square for a drop-off. */
export function WaypointMarkerSymbol({
  kind,
  sequenceNumber,
}: Pick<MapWaypoint, 'kind' | 'sequenceNumber'>): ReactElement {
  const { colors } = useTheme();
  const isPickup = kind === 'pickup';
  const shapeStyle = isPickup && styles.round;
  const colorStyle = { backgroundColor: isPickup ? colors.primary : colors.text, borderColor: colors.background };

  if (sequenceNumber === undefined) {
    return (
      <View style={[styles.symbol, shapeStyle, colorStyle]}>
        <View style={[styles.center, shapeStyle, { backgroundColor: colors.background }]} />
      </View>
    );
  }
  return (
    <View style={[styles.symbol, styles.numbered, shapeStyle, colorStyle]}>
      <Text variant="badge" color="background" allowFontScaling={false}>
        {sequenceNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: 6 },
  numbered: { width: 28, height: 28, borderRadius: 8 },
  center: { width: 6, height: 6 },
  round: { borderRadius: radius.pill },
});
