import { findPaintColor } from '@campus-ride/domain/drivers/find-paint-color';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { CAR_HEIGHT, CAR_WIDTH, CarArtwork } from './car-artwork';

interface CarIllustrationProps {
  width: number;
  passengerCount?: number;
  /** A vehicle's registered colour. Without a known one, the standard taxi is drawn. */
  colorName?: string;
}

export function CarIllustration({ width, passengerCount, colorName = '' }: CarIllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * CAR_HEIGHT) / CAR_WIDTH} viewBox={`0 0 ${CAR_WIDTH} ${CAR_HEIGHT}`}>
        <CarArtwork passengerCount={passengerCount} paintColor={findPaintColor(colorName)} />
      </Svg>
    </View>
  );
}
