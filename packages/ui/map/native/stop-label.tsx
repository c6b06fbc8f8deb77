import type { Stop } from '@campus-ride/domain/campuses/schemas';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/text';
import { useTheme } from '../../theme/use-theme';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import { STOP_LABEL_SIZE } from './select-labelled-stops';
import { ViewMarker } from './view-marker';

const TOP_ANCHOR = { x: 0.5, y: 0 };

export const StopLabel = memo(function StopLabel({ stop }: { stop: Stop }): ReactElement {
  const { colors } = useTheme();

  return (
    <ViewMarker position={stop} anchor={TOP_ANCHOR} zIndex={MARKER_Z_INDEXES.stopLabel} contentKey={stop.name}>
      <Text
        variant="badge"
        color="mapLabel"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={[styles.label, { textShadowColor: colors.mapLand }]}
      >
        {stop.name}
      </Text>
    </ViewMarker>
  );
});

const styles = StyleSheet.create({
  label: { width: STOP_LABEL_SIZE.width, paddingTop: 10, fontSize: 11, lineHeight: 14, textShadowRadius: 3 },
});
