import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import CarFront from 'lucide-react-native/icons/car-front';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ICON_SIZE = 26;
const TICKET_SIZE = { width: 60, height: 52 };
const TICKET_PATH =
  'M9 0h42a9 9 0 0 1 9 9v12a5 5 0 0 0 0 10v12a9 9 0 0 1-9 9H9a9 9 0 0 1-9-9V31a5 5 0 0 0 0-10V9a9 9 0 0 1 9-9z';

const KIND_APPEARANCES = {
  bundle: { icon: CarFront, background: 'brandSurface', foreground: 'accent' },
  pass: { icon: InfinityIcon, background: 'accent', foreground: 'onAccent' },
} as const;

export function ProductTicket({ kind }: Pick<PassProduct, 'kind'>): ReactElement {
  const { colors } = useTheme();
  const { icon, background, foreground } = KIND_APPEARANCES[kind];

  return (
    <View aria-hidden>
      <Svg {...TICKET_SIZE}>
        <Path d={TICKET_PATH} fill={colors[background]} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} color={foreground} size={ICON_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
