import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import { artworkColors } from './artwork-colors';
import { CarArtwork } from './car-artwork';
import { Cloud, CrossBadge, MapPin, PalmTree, StopSign } from './scenery';

const { white, gold, green, mint, grey, outline, terracotta } = artworkColors;

export function RideScene(): ReactElement {
  return (
    <>
      <Circle cx={181} cy={38} r={16} fill={gold} />
      <StopSign transform="translate(29 122)" />
      <CarArtwork transform="translate(52 46) scale(1.34)" />
    </>
  );
}

export function CancelledScene(): ReactElement {
  return (
    <>
      <StopSign transform="translate(29 122)" />
      <CarArtwork transform="translate(52 46) scale(1.34)" />
      <CrossBadge transform="translate(182 56)" />
    </>
  );
}

export function NoDriverScene(): ReactElement {
  return (
    <>
      <Circle cx={140} cy={36} r={14} fill={gold} />
      <Cloud transform="translate(126 54)" />
      <StopSign transform="translate(58 122)" />
      <Path d="M94 122V84M146 122V84" stroke={grey} strokeWidth={3} />
      <Path d="M86 86h68M86 95h68M84 106h72" stroke={gold} strokeWidth={6} strokeLinecap="round" />
      <PalmTree transform="translate(194 122)" />
    </>
  );
}

export function HistoryScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Cloud transform="translate(76 50)" />
      <Path
        d="M44 108h104a12 12 0 0 0 0-24h-30a11 11 0 0 1 0-22h48"
        fill="none"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray="0.1 9"
      />
      <MapPin transform="translate(172 64) scale(0.75)" />
      <CarArtwork transform="translate(20 79) scale(0.76)" />
    </>
  );
}

export function SavedTripScene(): ReactElement {
  return (
    <>
      <Path
        d="M176 10l7 15 16 2-12 11 3 16-14-8-14 8 3-16-12-11 16-2z"
        fill={gold}
        stroke={gold}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d="M22 88h22M14 99h28M28 110h16" stroke={green} strokeWidth={3} strokeLinecap="round" />
      <CarArtwork passengerCount={1} transform="translate(46 46) scale(1.34)" />
    </>
  );
}

export function PinScene(): ReactElement {
  return (
    <>
      <Path d="M66 80h108l22 42H44z" fill={white} stroke={outline} strokeLinejoin="round" />
      <Path d="M70 85h28l-4 13H63zM146 104h35l7 13h-38z" fill={mint} />
      <Path d="M56 101h129M104 81l-10 40" stroke={gold} strokeWidth={3} />
      <MapPin transform="translate(128 96) scale(1.15)" />
    </>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <>
      <Cloud transform="translate(150 46)" />
      <CarArtwork transform="translate(18 54) scale(1.2)" />
      <Path d="M180 119l12-44h8l12 44z" fill={terracotta} />
      <Path d="M188 90h16l3 11h-22z" fill={white} />
      <Rect transform="translate(173 117)" width={46} height={6} rx={3} fill={terracotta} />
    </>
  );
}

export function NotFoundScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <Path d="M120 122V20" stroke={colors.text} strokeWidth={4} />
      <Path d="M96 30h58l12 11-12 11H96z" fill={green} stroke={green} strokeWidth={4} strokeLinejoin="round" />
      <Path d="M144 64H86L74 75l12 11h58z" fill={gold} stroke={gold} strokeWidth={4} strokeLinejoin="round" />
      <Path d="M107 41h40M94 75h38" stroke={white} strokeWidth={4} strokeLinecap="round" />
      <PalmTree transform="translate(196 122) scale(0.8)" />
    </>
  );
}
