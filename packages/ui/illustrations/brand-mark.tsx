import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../theme/colors';

const { primary, accent } = lightColors;

/** The rider app's icon: a taxi in a map pin. */
export function BrandMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={40} height={40} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={300} fill={primary} />
        <Path
          fill={accent}
          d="M512 178a271 271 0 0 1 272 271c0 140-126 283-245 388q-27 20-54 0C366 732 240 589 240 449a271 271 0 0 1 272-271z"
        />
        <Path
          fill={primary}
          d="M484 289h56q14 0 14 14v28h21q27 0 37 26l25 64q28 15 28 49v91q0 21-21 21h-20q-21 0-21-21v-14H421v14q0 21-21 21h-20q-21 0-21-21v-91q0-34 28-49l25-64q10-26 37-26h21v-28q0-14 14-14z"
        />
        <Path fill={accent} d="M443 362l-21 56h180l-21-56zM418 462a22 22 0 1 0 1 0zM606 462a22 22 0 1 0 1 0z" />
      </Svg>
    </View>
  );
}
