import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { CAR_HEIGHT, CAR_WIDTH, CarArtwork } from './car-artwork';

interface CarIllustrationProps {
  width: number;
  passengerCount?: number;
}

export function CarIllustration({ width, passengerCount }: CarIllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * CAR_HEIGHT) / CAR_WIDTH} viewBox={`0 0 ${CAR_WIDTH} ${CAR_HEIGHT}`}>
        <CarArtwork passengerCount={passengerCount} />
      </Svg>
    </View>
  );
}
