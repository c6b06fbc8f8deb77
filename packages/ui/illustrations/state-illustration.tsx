import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';
import {
  EarningsScene,
  NotificationsScene,
  OfflineScene,
  PassScene,
  RoutineScene,
  SafetyScene,
  SearchScene,
  WalletScene,
} from './object-scenes';
import {
  CancelledScene,
  ErrorScene,
  HistoryScene,
  NoDriverScene,
  NotFoundScene,
  PinScene,
  RideScene,
  SavedTripScene,
} from './travel-scenes';
import { UpdateScene } from './update-scene';

const SCENE_WIDTH = 240;
const SCENE_HEIGHT = 130;

const SCENES = {
  ride: RideScene,
  history: HistoryScene,
  routine: RoutineScene,
  wallet: WalletScene,
  pass: PassScene,
  pin: PinScene,
  savedTrip: SavedTripScene,
  search: SearchScene,
  notifications: NotificationsScene,
  safety: SafetyScene,
  earnings: EarningsScene,
  noDriver: NoDriverScene,
  cancelled: CancelledScene,
  offline: OfflineScene,
  error: ErrorScene,
  notFound: NotFoundScene,
  update: UpdateScene,
};

export type IllustrationName = keyof typeof SCENES;

export function StateIllustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[name];

  return (
    <View aria-hidden>
      <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <Path d="M0 122a120 120 0 0 1 240 0z" fill={colors.primarySoft} />
        <Scene />
      </Svg>
    </View>
  );
}
