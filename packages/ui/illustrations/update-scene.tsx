import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { artworkColors } from './artwork-colors';
import { CarArtwork } from './car-artwork';

const { white, gold, green, deepGreen, lightGrey, outline } = artworkColors;

export function UpdateScene(): ReactElement {
  return (
    <>
      <Rect transform="translate(66 14)" width={64} height={108} rx={13} fill={deepGreen} stroke={outline} />
      <Rect transform="translate(71 19)" width={54} height={98} rx={9} fill={white} />
      <Path d="M92 25h12" stroke={deepGreen} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={98} cy={58} r={18} fill={green} />
      <Path
        d="M98 49v17m-7-7l7 7 7-7"
        fill="none"
        stroke={white}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M82 90h32" stroke={lightGrey} strokeWidth={6} strokeLinecap="round" />
      <Path d="M82 90h20" stroke={gold} strokeWidth={6} strokeLinecap="round" />
      <CarArtwork transform="translate(120 73) scale(0.86)" />
    </>
  );
}
