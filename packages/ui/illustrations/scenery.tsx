import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import { artworkColors } from './artwork-colors';

/** Each shape has its origin at the centre of its base. */
interface SceneryProps {
  transform: string;
}

export function StopSign({ transform }: SceneryProps): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={transform}>
      <Path d="M0 0v-74" stroke={colors.text} strokeWidth={3} />
      <Circle cy={-86} r={14} fill={colors.primary} />
      <Circle cy={-86} r={5} fill={colors.background} />
    </G>
  );
}

export function PalmTree({ transform }: SceneryProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-3 0q4-28 1.5-56h3.5q4 28 1 56z" fill={artworkColors.grey} />
      <Path
        d="M0-56q-18-8-28 8 14-7 28-8zM0-56q18-8 28 8-14-7-28-8zM0-56q-10-20-26-12 15 3 26 12zM0-56q10-20 26-12-15 3-26 12zM0-56q-7-14 1-24 6 12-1 24zM0-56q-15 3-15 20 6-12 15-20zM0-56q15 3 15 20-6-12-15-20z"
        fill={artworkColors.green}
        stroke={artworkColors.green}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Cloud({ transform }: SceneryProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <Path
      transform={transform}
      d="M-16 0a7 7 0 0 1 0-14 11 11 0 0 1 21-4 9 9 0 0 1 10 4 7 7 0 0 1 1 14z"
      fill={isDark ? artworkColors.mint : artworkColors.white}
    />
  );
}

export function MapPin({ transform }: SceneryProps): ReactElement {
  const { colors } = useTheme();

  return (
    <G transform={transform}>
      <Path d="M0 0q-24-28-24-46a24 24 0 0 1 48 0q0 18-24 46z" fill={colors.primary} />
      <Circle cy={-46} r={9} fill={colors.background} />
    </G>
  );
}

export function CrossBadge({ transform }: SceneryProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle cy={-15} r={15} fill={artworkColors.red} />
      <Path d="M-5-20l10 10M5-20l-10 10" stroke={artworkColors.white} strokeWidth={3} strokeLinecap="round" />
    </G>
  );
}
