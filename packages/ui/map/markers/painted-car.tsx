import { listCarShapes } from '@campus-ride/domain/drivers/list-car-shapes';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export function PaintedCar({ paintColor }: { paintColor: string }): ReactElement {
  return (
    <Svg width={30} height={50} viewBox="-15 -25 30 50">
      {listCarShapes(paintColor).map((shape) => (
        <Path key={shape.d + shape.stroke} {...shape} strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
