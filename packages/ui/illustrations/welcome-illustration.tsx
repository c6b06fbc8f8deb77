import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { artworkColors } from './artwork-colors';
import { CarArtwork } from './car-artwork';

const { white, black, gold, cream, terracotta, green, deepGreen } = artworkColors;

const LANDSCAPE_COLORS = { hills: '#0D4A31', trees: '#105C3C', lawn: '#14744A', road: '#39433E' };

const ARCH_X_POSITIONS = [-104, -83, -62, -41, 31, 52, 73, 94];
const FROND_ANGLES = [-62, -28, 6, 40];

/** Fills its parent, which supplies the sky. The landscape extends past the view box, for a parent of any shape. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 330" preserveAspectRatio="xMidYMax meet">
        <G transform="translate(280 116)" fill={gold}>
          <Circle r={108} fill={green} opacity={0.1} />
          <Circle r={78} fill={green} opacity={0.16} />
          <Circle r={46} />
        </G>
        <Path d="M-600 200q300-90 560-40 110-60 250-10t260-10q250-30 520 60v130H-600z" fill={LANDSCAPE_COLORS.hills} />
        <Path
          d="M-590 208H990"
          stroke={LANDSCAPE_COLORS.trees}
          strokeWidth={70}
          strokeLinecap="round"
          strokeDasharray="0.1 44 12 50"
        />
        <CampusHall transform="translate(195 212)" />
        <Path d="M-600 210H990v60H-600z" fill={LANDSCAPE_COLORS.lawn} />
        <TallPalm transform="translate(30 244)" />
        <TallPalm transform="translate(366 236) scale(-0.8 0.8)" />
        <TallPalm transform="translate(-110 236) scale(0.8)" />
        <TallPalm transform="translate(500 244) scale(-1 1)" />
        <Path d="M-600 262H990v70H-600z" fill={LANDSCAPE_COLORS.road} />
        <Path d="M-600 262H990" stroke={green} strokeWidth={4} />
        <Path d="M-600 290H990" stroke={white} strokeOpacity={0.35} strokeWidth={2.5} strokeDasharray="24 20" />
        <CarArtwork passengerCount={3} transform="translate(84 210) scale(1.85)" />
      </Svg>
    </View>
  );
}

function CampusHall({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-116 0v-50h232V0z" fill={cream} />
      <Path d="M-128-48q14-6 22-22h212q8 16 22 22z" fill={terracotta} />
      <Path d="M-116-48h232v6h-232zM-27 0v-70h7V0z" fill={black} opacity={0.12} />
      <Path d="M-20 0v-132h40V0zM-11-144v-22h22v22z" fill={white} />
      <Path d="M-31-130q13-5 18-16h26q5 11 18 16zM-21-164q15-7 21-26 6 19 21 26z" fill={terracotta} />
      <Path d="M-20-130h40v5h-40z" fill={black} opacity={0.12} />
      <Circle cy={-104} r={12} fill={deepGreen} />
      <Path d="M0-111v7l5 3" fill="none" stroke={gold} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
      <Path
        d="M-4-148v-8a4 4 0 0 1 8 0v8zM-5-58v-18a5 5 0 0 1 10 0v18zM-10 0v-30a10 10 0 0 1 20 0V0z"
        fill={deepGreen}
      />
      {ARCH_X_POSITIONS.map((x) => (
        <Path key={x} d={`M${x}-11v-18a5 5 0 0 1 10 0v18z`} fill={deepGreen} />
      ))}
    </G>
  );
}

function TallPalm({ transform }: { transform: string }): ReactElement {
  const fronds = FROND_ANGLES.map((angle) => (
    <Path key={angle} d="M0 0q24-20 48 4Q24-5 0 0z" transform={`rotate(${angle})`} />
  ));

  return (
    <G transform={transform} fill={green}>
      <Path d="M-4 0q-2-76 12-140h3Q1-76 4 0z" />
      <G transform="translate(9 -138)">{fronds}</G>
      <G transform="translate(10 -138) scale(-1 1)">{fronds}</G>
    </G>
  );
}
