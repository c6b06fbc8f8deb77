import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/use-layout';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../text/text';
import { WaypointSymbol } from './waypoint-symbol';

const ROW_PADDING = spacing.sm;

interface RouteSummaryProps {
  pickupName: string;
  dropOffName: string;
  pickupDetail?: string | null;
  dropOffDetail?: string | null;
}

export function RouteSummary({
  pickupName,
  dropOffName,
  pickupDetail,
  dropOffDetail,
}: RouteSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <WaypointRow kind="pickup" name={pickupName} detail={pickupDetail} />
      <WaypointRow kind="dropOff" name={dropOffName} detail={dropOffDetail} />
    </View>
  );
}

interface WaypointRowProps {
  kind: WaypointKind;
  name: string;
  detail?: string | null;
}

function WaypointRow({ kind, name, detail }: WaypointRowProps): ReactElement {
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  const isPickup = kind === 'pickup';
  const visibleConnectorStyle = { backgroundColor: colors.borderStrong };
  const accessibilityLabel = [`${isPickup ? 'From' : 'To'} ${name}`, detail].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.symbolColumn}>
        <View style={[styles.connector, !isPickup && visibleConnectorStyle]} />
        <WaypointSymbol kind={kind} />
        <View style={[styles.connector, isPickup && visibleConnectorStyle]} />
      </View>
      <View style={[styles.text, !isTextLarge && styles.row]}>
        <Text variant="label" style={!isTextLarge && styles.name}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" style={!isTextLarge && styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -ROW_PADDING / 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbolColumn: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, width: 2, opacity: 0.45 },
  text: { flex: 1, marginVertical: ROW_PADDING },
  name: { flex: 1 },
  detail: { maxWidth: '40%' },
});
