import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { artworkColors } from './artwork-colors';

export const CAR_WIDTH = 120;
export const CAR_HEIGHT = 62;

const { white, black, gold, red, green, terracotta, brown, paleBlue, glass, outline, lightGrey, grey } = artworkColors;

const BODY_PATH =
  'M5 42l.6-10q.3-4 2.6-7L16 14q2.5-3.5 8-4.2Q42 7.5 60 8.8q8 .7 14 4.7L91 25q13 1.5 20 6 5 3 5 9v5q0 5-5 5H12q-7 0-7-8z';
const WINDOW_PATH = 'M16 26l6.5-10q1.5-2.4 5-2.8 16.5-1.8 32-.8 7 .6 12 4.1L86 27.5q-36 0-70-1.5z';
const WHEEL_X_POSITIONS = [28, 94];
const PASSENGERS = [
  { x: 46, shirtColor: green },
  { x: 65, shirtColor: terracotta },
  { x: 31, shirtColor: red },
];

interface CarArtworkProps {
  /** At most three passengers are visible. */
  passengerCount?: number;
  /** A hex colour that replaces the white body and gold fenders. */
  paintColor?: string;
  transform?: string;
}

/** The side view of the taxi, for use inside an `Svg`. */
export function CarArtwork({ passengerCount = 0, paintColor, transform }: CarArtworkProps): ReactElement {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={61} cy={57} rx={55} ry={3} fill={black} opacity={0.16} />
      <Path d="M41 9l1.3-4q.4-1.2 1.7-1.2h8q1.3 0 1.7 1.2L55 9z" fill={gold} />
      <Path d={BODY_PATH} fill={paintColor ?? white} />
      <Path
        d="M6.8 27.5L30 29q3 6 8 9.5 5 4 5 11.5H12q-7 0-7-8l.6-10q.2-2.5 1.2-4.5zM91 25q13 1.5 20 6 5 3 5 9v5q0 5-5 5H79q-1-16 12-25z"
        fill={paintColor ?? gold}
      />
      <Path d="M5 41q55 3 111-1v5q0 5-5 5H12q-7 0-7-8z" fill={black} opacity={0.09} />
      <Path d={BODY_PATH} fill="none" stroke={grey} strokeWidth={1} />
      <Path d={WINDOW_PATH} fill={paleBlue} />
      {PASSENGERS.slice(0, passengerCount).map(({ x, shirtColor }) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Path d="M-5.5 27a5.5 4.5 0 0 1 11 0z" fill={shirtColor} />
          <Circle cx={-0.4} cy={18} r={3.7} fill={black} />
          <Circle cx={0.5} cy={19.5} r={3} fill={brown} />
        </G>
      ))}
      <Path d={`${WINDOW_PATH}M55 12.5l.5 14.5h1l-.5-14.5`} fill="none" stroke={glass} strokeWidth={1.5} />
      <Path d="M56 28.5q1 10 0 19" fill="none" stroke={outline} strokeWidth={0.7} />
      <Path d="M38 31.5h4.5M60 32h4.5" stroke={grey} strokeWidth={1.4} />
      <Path d="M77 28.5q-1-4.5 2-4.5 4 .5 4.5 4.5zM40 47.5h42V50H40zM109 42h7v3.5h-8z" fill={glass} />
      <Path d="M103 30q7 1 10.5 6-8 0-10.5-6z" fill={white} />
      <Path d="M6.2 29.5l7 .5q-1 4.5-7.7 5z" fill={red} />
      {WHEEL_X_POSITIONS.map((x) => (
        <Wheel key={x} x={x} />
      ))}
    </G>
  );
}

function Wheel({ x }: { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} 47)`}>
      <Path d="M-11.7 3a12 12 0 1 1 23.4 0z" fill={black} />
      <Circle r={10} fill={glass} stroke={grey} strokeOpacity={0.5} strokeWidth={0.6} />
      <Circle r={6.4} fill={lightGrey} />
      <Circle r={3.8} fill="none" stroke={grey} strokeWidth={3} strokeLinecap="butt" strokeDasharray="2.6 2.175" />
    </G>
  );
}
