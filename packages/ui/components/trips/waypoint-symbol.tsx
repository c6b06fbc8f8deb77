import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

/** A green ring for a pickup and a square for a drop-off, as on the map. */
export function WaypointSymbol({ kind }: { kind: WaypointKind }): ReactElement {
  const { colors } = useTheme();
  const kindStyle =
    kind === 'pickup' ? { borderColor: colors.primary, borderRadius: radius.pill } : { borderColor: colors.text };

  return <View style={[styles.symbol, kindStyle]} />;
}

const styles = StyleSheet.create({
  symbol: { width: 12, height: 12, borderWidth: 3, borderRadius: 3 },
});
