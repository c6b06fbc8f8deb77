import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { artworkColors } from './artwork-colors';

const BLOCK_WIDTH = 22;
const HEIGHT = 12;

/** A woven band that fills its parent's width. */
export function KenteStrip(): ReactElement {
  const patternId = useId();
  const { gold, green, red, black } = artworkColors;

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <Pattern id={patternId} width={4 * BLOCK_WIDTH} height={HEIGHT} patternUnits="userSpaceOnUse">
            <Rect width={4 * BLOCK_WIDTH} height={HEIGHT} fill={green} />
            <Rect transform={`translate(0 ${HEIGHT / 3})`} width={4 * BLOCK_WIDTH} height={HEIGHT / 3} fill={gold} />
            <Rect width={BLOCK_WIDTH} height={HEIGHT} fill={gold} />
            <Rect transform={`translate(${2 * BLOCK_WIDTH} 0)`} width={BLOCK_WIDTH} height={HEIGHT} fill={red} />
            <Rect transform={`translate(${2.5 * BLOCK_WIDTH - 3} 0)`} width={6} height={HEIGHT} fill={black} />
          </Pattern>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
