import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/text/text';
import { useTheme } from '../../theme/use-theme';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import { STOP_DISC_PATH, STOP_SYMBOL_SIZE, STOP_SYMBOLS } from '../stop-symbols';
import { STOP_LABEL_SIZE } from './select-labelled-stops';
import { ViewMarker } from './view-marker';

const SYMBOL_ANCHOR = { x: 0.5, y: STOP_SYMBOL_SIZE / 2 / STOP_LABEL_SIZE.height };

export const StopLabel = memo(function StopLabel({ stop }: { stop: Stop }): ReactElement {
  const { colors } = useTheme();
  const { name, category } = stop;
  const { color, glyphPath } = STOP_SYMBOLS[category];

  return (
    <ViewMarker position={stop} anchor={SYMBOL_ANCHOR} zIndex={MARKER_Z_INDEXES.stopLabel} contentKey={name + category}>
      <View style={styles.container}>
        <Svg width={STOP_SYMBOL_SIZE} height={STOP_SYMBOL_SIZE}>
          <Path d={STOP_DISC_PATH} fill={colors[color]} />
          <Path d={glyphPath} fill={colors.background} />
        </Svg>
        <Text
          variant="badge"
          color="mapLabel"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.label, { textShadowColor: colors.mapLand }]}
        >
          {name}
        </Text>
      </View>
    </ViewMarker>
  );
});

const styles = StyleSheet.create({
  container: { ...STOP_LABEL_SIZE, alignItems: 'center' },
  label: { fontSize: 11, lineHeight: 14, textShadowRadius: 3 },
});
