import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { artworkColors } from './artwork-colors';

const BLOCK_WIDTH = 22;

/** A woven band that fills its parent's width. */
export function KenteStrip({ height = 12 }: { height?: number }): ReactElement {
  const patternId = useId();
  const { gold, green, red, black } = artworkColors;

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Defs>
          <Pattern id={patternId} width={4 * BLOCK_WIDTH} height={height} patternUnits="userSpaceOnUse">
            <Rect width={4 * BLOCK_WIDTH} height={height} fill={green} />
            <Rect transform={`translate(0 ${height / 3})`} width={4 * BLOCK_WIDTH} height={height / 3} fill={gold} />
            <Rect width={BLOCK_WIDTH} height={height} fill={gold} />
            <Rect transform={`translate(${2 * BLOCK_WIDTH} 0)`} width={BLOCK_WIDTH} height={height} fill={red} />
            <Rect transform={`translate(${2.5 * BLOCK_WIDTH - 3} 0)`} width={6} height={height} fill={black} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
