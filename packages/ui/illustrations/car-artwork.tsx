import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { artworkColors } from './artwork-colors';

export const CAR_WIDTH = 120;
export const CAR_HEIGHT = 62;

const PASSENGER_X_POSITIONS = [51, 70, 40];
const WHEEL_X_POSITIONS = [29, 93];

interface CarArtworkProps {
  /** At most three passengers are visible. */
  passengerCount?: number;
  transform?: string;
}

/** The side view of the taxi, for use inside an `Svg`. */
export function CarArtwork({ passengerCount = 0, transform }: CarArtworkProps): ReactElement {
  const { white, black, gold, red, mint, glass, outline, lightGrey, grey } = artworkColors;

  return (
    <G transform={transform}>
      <Ellipse cx={61} cy={57} rx={52} ry={3.5} fill={black} opacity={0.12} />
      <Path
        d="M7 34q0-7 8-9l11-13q4-4 11-4h28q7 0 12 5l12 12 17 4q9 2 9 11v4q0 4-4 4H11q-4 0-4-4z"
        fill={white}
        stroke={outline}
      />
      <Path
        d="M7.5 34q0-5 4-7H38l6 20.5H11q-3.5 0-3.5-3.5zM84 27h12l10 2.5q8.5 2 8.5 10.5v4q0 3.5-3.5 3.5H80z"
        fill={gold}
      />
      <Path d="M22 26l8-11q2.5-3 7-3h27q5 0 9 4l10 10z" fill={glass} />
      {PASSENGER_X_POSITIONS.slice(0, passengerCount).map((x) => (
        <G key={x} fill={mint}>
          <Circle cx={x} cy={18.5} r={3.3} />
          <Path d={`M${x - 5} 26a5 4 0 0 1 10 0z`} />
        </G>
      ))}
      <Path d="M59 11v16" stroke={white} strokeWidth={2.5} />
      <Path d="M59 27v20M50 32h5M63 32h5" stroke={outline} strokeLinecap="round" strokeWidth={1.3} />
      <Rect transform="translate(107 33)" width={7} height={4} rx={2} fill={white} />
      <Rect transform="translate(7 31)" width={4} height={6} rx={1.5} fill={red} />
      {WHEEL_X_POSITIONS.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={47} r={10} fill={black} stroke={grey} strokeOpacity={0.5} strokeWidth={0.6} />
          <Circle cx={x} cy={47} r={5} fill={lightGrey} />
          <Circle cx={x} cy={47} r={1.6} fill={grey} />
        </G>
      ))}
    </G>
  );
}
