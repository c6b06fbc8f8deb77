import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { ProgressRing } from '@campus-ride/ui/components/states/progress-ring';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { ToneCircle } from '@campus-ride/ui/components/symbols/tone-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { maxCompactFontScale, radius, shadow, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { raiseSos, type SosSubject } from './raise-sos';
import { openSosScreen } from './sos-routes';
import { useSosContext } from './use-sos-context';

const HOLD_DURATION_MS = SECOND_MS;
const RING_DIAMETER = 36;

// The ring shows the remaining hold time, so it also fills under reduced motion.
const RING_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Send SOS' }];

/** The hold is timed here because `onLongPress` ignores a held key on the web. */
export function SosButton({ getSubject }: { getSubject: () => SosSubject }): ReactElement {
  const { colors } = useTheme();
  const sosContext = useSosContext();
  const showToast = useToast();
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);

  function sendSos(): void {
    setIsHolding(false);
    playHaptic('warning');
    openSosScreen(sosContext.contact ? raiseSos(sosContext, getSubject()) : undefined);
  }
  const completeHold = useEffectEvent(sendSos);

  useEffect(() => {
    progress.set(isHolding ? withTiming(1, RING_TIMING) : 0);
    if (!isHolding) return undefined;
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return (): void => clearTimeout(timeoutId);
  }, [isHolding, progress]);

  function startHold(): void {
    playHaptic('impact');
    setIsHolding(true);
  }

  function releaseHold(): void {
    if (isHolding) showToast('Press and hold for one second to send an SOS');
    setIsHolding(false);
  }

  return (
    <Touchable
      accessibilityLabel="SOS"
      accessibilityHint={
        sosContext.contact
          ? 'Texts your trusted contact and campus staff your location and ride details'
          : 'Needs a trusted contact'
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={sendSos}
      {...(sosContext.contact ? { onPressIn: startHold, onPressOut: releaseHold } : { onPress: sendSos })}
      style={[styles.button, { backgroundColor: colors.surfaceElevated }]}
    >
      <ToneCircle tone="danger" diameter={RING_DIAMETER}>
        <Icon icon={ShieldAlert} color="danger" />
        <View style={[StyleSheet.absoluteFill, { opacity: isHolding ? 1 : 0 }]}>
          <ProgressRing progress={progress} diameter={RING_DIAMETER} strokeWidth={3} color="danger" />
        </View>
      </ToneCircle>
      <Text variant="label" color="danger" selectable={false} maxFontSizeMultiplier={maxCompactFontScale}>
        SOS
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
    paddingLeft: (size.minTouchTarget - RING_DIAMETER) / 2,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
