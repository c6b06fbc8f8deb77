import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import { artworkColors } from './artwork-colors';
import { CarArtwork } from './car-artwork';
import { Cloud, PalmTree, StopSign } from './scenery';

const WIDTH = 350;
const HEIGHT = 290;
const ARCH_X_POSITIONS = [82, 104, 126, 212, 234, 256];

const { white, gold, cream, terracotta, deepGreen, glass } = artworkColors;

/** Fills its parent's width. */
export function WelcomeIllustration(): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M5 240v-66a170 170 0 0 1 340 0v66z" fill={colors.primarySoft} />
        <Circle cx={262} cy={66} r={26} fill={gold} />
        <Cloud transform="translate(244 96) scale(1.2)" />
        <Cloud transform="translate(96 82)" />
        <CampusHall />
        <PalmTree transform="translate(304 232) scale(1.5)" />
        <StopSign transform="translate(36 232) scale(1.1)" />
        <Rect transform="translate(0 228)" width={WIDTH} height={58} rx={18} fill={isDark ? colors.mapRoad : glass} />
        <Path
          d="M20 260h314"
          stroke={white}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="18 18.5"
        />
        <CarArtwork passengerCount={3} transform="translate(72 176) scale(1.7)" />
      </Svg>
    </View>
  );
}

function CampusHall(): ReactElement {
  return (
    <G>
      <Path d="M70 230v-82h210v82z" fill={cream} />
      <Path d="M60 150l18-24h194l18 24z" fill={terracotta} />
      <Path d="M153 230V72h44v158z" fill={white} />
      <Path d="M144 74l31-32 31 32z" fill={terracotta} />
      <Circle cx={175} cy={98} r={13} fill={deepGreen} />
      <Path d="M175 90v8l6 4" fill="none" stroke={gold} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
      <Path d="M168 158v-22a7 7 0 0 1 14 0v22z" fill={deepGreen} />
      {ARCH_X_POSITIONS.map((x) => (
        <Path key={x} d={`M${x} 186v-18a6 6 0 0 1 12 0v18z`} fill={deepGreen} />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
