import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { useWindowInsets } from '@campus-ride/ui/layout/window-insets';
import { maxCompactFontScale, radius, shadow, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallState } from './call-state';
import { useCallStatusText } from './use-call-status-text';

// Below the map's controls, so that SOS stays reachable.
const TOP_OFFSET = spacing.md + size.minTouchTarget + spacing.sm;

interface MinimizedCallProps {
  state: CallState;
  /** Set on a screen whose header is free at its right, where the button covers nothing. */
  isInHeader: boolean;
  onPress: () => void;
}

export function MinimizedCall({ state, isInHeader, onPress }: MinimizedCallProps): ReactElement {
  const { colors } = useTheme();
  const insets = useWindowInsets();
  const statusText = useCallStatusText(state);

  return (
    <View
      role="region"
      aria-label="Call"
      style={[styles.container, { top: insets.top + (isInHeader ? spacing.sm : TOP_OFFSET) }]}
    >
      <Touchable
        accessibilityLabel={`Return to the call with ${state.call.peerName}, ${statusText}`}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <Icon icon={Phone} color="onPrimary" size={size.smallIcon} />
        <Text
          variant="captionStrong"
          color="onPrimary"
          maxFontSizeMultiplier={maxCompactFontScale}
          style={styles.status}
        >
          {statusText}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  status: { fontVariant: ['tabular-nums'] },
});
