import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import { artworkColors } from './artwork-colors';
import { CarArtwork } from './car-artwork';
import { Cloud, CrossBadge, MapPin, PalmTree } from './scenery';

const { white, black, gold, green, deepGreen, mint, grey, lightGrey, outline } = artworkColors;

export function RoutineScene(): ReactElement {
  return (
    <>
      <Rect transform="translate(50 30)" width={100} height={91} rx={12} fill={white} stroke={outline} />
      <Path d="M50 54V42a12 12 0 0 1 12-12h76a12 12 0 0 1 12 12v12z" fill={green} />
      <Path d="M74 23v14M126 23v14" stroke={gold} strokeWidth={6} strokeLinecap="round" />
      <G strokeWidth={10} strokeLinecap="round" strokeDasharray="0.1 16">
        <Path d="M68 70h66" stroke={green} />
        <Path d="M68 87h66M68 104h66" stroke={lightGrey} />
      </G>
      <CarArtwork passengerCount={1} transform="translate(116 73) scale(0.86)" />
    </>
  );
}

export function WalletScene(): ReactElement {
  return (
    <>
      <Rect width={70} height={44} rx={6} fill={mint} transform="rotate(-12 115 52) translate(80 30)" />
      <Rect transform="translate(64 50)" width={112} height={72} rx={14} fill={green} />
      <Rect transform="translate(142 74)" width={40} height={24} rx={10} fill={deepGreen} />
      <Circle cx={156} cy={86} r={4.5} fill={gold} />
      <Circle cx={174} cy={30} r={15} fill={gold} />
      <Path d="M179 26a6.5 6.5 0 1 0 0 8M174 20v20" fill="none" stroke={black} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}

export function PassScene(): ReactElement {
  const ticketPath =
    'M66 44h108a8 8 0 0 1 8 8v14a10 10 0 0 0 0 20v14a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8V86a10 10 0 0 0 0-20V52a8 8 0 0 1 8-8z';

  return (
    <>
      <Path d={ticketPath} fill={gold} transform="rotate(8 120 76) translate(6 -6)" />
      <G transform="rotate(-7 120 76)">
        <Path d={ticketPath} fill={green} />
        <Path d="M152 52v50" stroke={white} strokeWidth={2} strokeLinecap="round" strokeDasharray="3 6" />
        <CarArtwork transform="translate(74 57) scale(0.6)" />
      </G>
    </>
  );
}

export function EarningsScene(): ReactElement {
  return (
    <>
      <Rect transform="translate(58 88)" width={26} height={34} rx={6} fill={mint} />
      <Rect transform="translate(91 70)" width={26} height={52} rx={6} fill={mint} />
      <Rect transform="translate(124 78)" width={26} height={44} rx={6} fill={mint} />
      <Rect transform="translate(157 48)" width={26} height={74} rx={6} fill={green} />
      <Circle cx={170} cy={26} r={14} fill={gold} />
    </>
  );
}

export function SearchScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Path d="M140 88l28 27" stroke={gold} strokeWidth={13} strokeLinecap="round" />
      <Circle cx={114} cy={62} r={36} fill={colors.background} stroke={colors.text} strokeWidth={6} />
      <MapPin transform="translate(114 83) scale(0.58)" />
      <PalmTree transform="translate(42 122) scale(0.7)" />
    </>
  );
}

export function NotificationsScene(): ReactElement {
  return (
    <>
      <Circle cx={120} cy={106} r={11} fill={green} />
      <Circle cx={120} cy={28} r={6} fill={gold} />
      <Path
        d="M84 100q10-12 10-40a26 26 0 0 1 52 0q0 28 10 40z"
        fill={gold}
        stroke={gold}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M74 62q0-14 8-24M166 62q0-14-8-24" fill="none" stroke={green} strokeWidth={4} strokeLinecap="round" />
    </>
  );
}

export function SafetyScene(): ReactElement {
  return (
    <>
      <Circle cx={166} cy={38} r={16} fill={gold} />
      <Cloud transform="translate(52 98)" />
      <Path d="M120 22q18 13 40 14v36q0 34-40 49-40-15-40-49V36q22-1 40-14z" fill={green} />
      <Path
        d="M103 70l12 12 23-25"
        fill="none"
        stroke={white}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export function OfflineScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Cloud transform="translate(56 96)" />
      <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M102 121l18-66 18 66M113 82h14M107 102h26" stroke={colors.text} />
        <Path
          d="M104 38a20 20 0 0 0 0 26M136 38a20 20 0 0 1 0 26M93 29a34 34 0 0 0 0 44M147 29a34 34 0 0 1 0 44"
          stroke={grey}
          opacity={0.55}
        />
      </G>
      <Circle cx={120} cy={51} r={8} fill={gold} />
      <CrossBadge transform="translate(164 109)" />
    </>
  );
}
