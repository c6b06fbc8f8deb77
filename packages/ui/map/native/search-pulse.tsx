import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Circle } from 'react-native-maps';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { applyOpacity } from '../../theme/apply-opacity';
import { useTheme } from '../../theme/use-theme';
import { MARKER_Z_INDEXES } from '../markers/marker-z-indexes';
import { PulseRings } from '../markers/pulse-rings';
import { MAX_PULSE_OPACITY, PULSE_PHASES, usePulseProgress } from '../markers/use-pulse-progress';
import { convertToLatLng } from './lat-lng';
import { SHAPE_Z_INDEXES } from './shape-styles';
import { ViewMarker } from './view-marker';

const MAX_RADIUS_METERS = 360;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A marker's view is a still bitmap on Android, so the rings are map circles there. */
export function SearchPulse({ position }: { position: Coordinates }): ReactElement {
  if (Platform.OS === 'android') {
    return (
      <>
        {PULSE_PHASES.map((phase) => (
          <PulseCircle key={phase} position={position} phase={phase} />
        ))}
      </>
    );
  }
  return (
    <ViewMarker position={position} zIndex={MARKER_Z_INDEXES.pulse}>
      <PulseRings />
    </ViewMarker>
  );
}

function PulseCircle({ position, phase }: { position: Coordinates; phase: number }): ReactElement {
  const { colors } = useTheme();
  const progress = usePulseProgress(phase);
  const animatedProps = useAnimatedProps(() => ({ radius: MAX_RADIUS_METERS * progress.get() }));

  return (
    <AnimatedCircle
      center={convertToLatLng(position)}
      radius={MAX_RADIUS_METERS * phase}
      animatedProps={animatedProps}
      fillColor={applyOpacity(colors.primary, MAX_PULSE_OPACITY / PULSE_PHASES.length)}
      strokeColor="transparent"
      zIndex={SHAPE_Z_INDEXES.pulse}
    />
  );
}
