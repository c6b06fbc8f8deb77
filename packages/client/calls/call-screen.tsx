import { getInitials } from '@campus-ride/domain/text/get-initials';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { labelGap, maxCompactFontScale, size, spacing } from '@campus-ride/ui/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../device/use-device-services';
import { CallControl } from './call-control';
import { CallLayout } from './call-layout';
import type { CallSession } from './call-session';
import type { CallState } from './call-state';
import { useCallStatusText } from './use-call-status-text';

interface CallControlsProps {
  session: CallSession;
  state: CallState;
}

export function CallScreen({
  session,
  state,
  onMinimize,
}: CallControlsProps & { onMinimize: () => void }): ReactElement {
  const { call, phase } = state;
  const statusText = useCallStatusText(state);
  const statusLabel = (
    <Text
      variant="subheading"
      color={phase === 'reconnecting' ? 'accent' : 'onBrandSurface'}
      align="center"
      style={styles.status}
    >
      {statusText}
    </Text>
  );

  return (
    <>
      <CallHeader onMinimize={onMinimize} />
      <CallLayout
        symbol={
          <Text variant="display" color="onAccent" allowFontScaling={false}>
            {getInitials(call.peerName)}
          </Text>
        }
        isPulsing={phase !== 'active'}
        controls={<CallControls session={session} state={state} />}
      >
        <Text role="heading" variant="title" color="onBrandSurface" align="center">
          {call.peerName}
        </Text>
        {call.peerRole !== 'unknown' && <Text color="onBrandSurfaceSecondary">{`Your ${call.peerRole}`}</Text>}
        {phase === 'active' ? (
          statusLabel
        ) : (
          <LiveRegion announcement={`${call.peerName}, ${statusText}`}>{statusLabel}</LiveRegion>
        )}
      </CallLayout>
    </>
  );
}

function CallHeader({ onMinimize }: { onMinimize: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronDown}
        iconSize={size.largeIcon}
        color="onBrandSurface"
        accessibilityLabel="Minimise call"
        onPress={onMinimize}
      />
      <View style={styles.privacyNote}>
        <Icon icon={Lock} color="onBrandSurfaceSecondary" size={size.smallIcon} />
        <Text variant="caption" color="onBrandSurfaceSecondary" maxFontSizeMultiplier={maxCompactFontScale}>
          Numbers stay hidden
        </Text>
      </View>
    </View>
  );
}

function CallControls({ session, state }: CallControlsProps): ReactElement {
  const { callMedia } = useDeviceServices();
  const { phase, isMuted, isSpeakerOn } = state;

  if (phase === 'incoming') {
    return (
      <>
        <CallControl label="Decline" icon={Phone} variant="hangUp" onPress={() => session.hangUp()} />
        <CallControl label="Answer" icon={Phone} variant="answer" onPress={() => session.answerCall()} />
      </>
    );
  }
  // End call takes the position of Decline, so that a double tap on Answer does not end the call.
  return (
    <>
      <CallControl label="End call" icon={Phone} variant="hangUp" onPress={() => session.hangUp()} />
      <CallControl label="Mute" icon={MicOff} isChecked={isMuted} onPress={() => session.setMuted(!isMuted)} />
      {callMedia.setSpeakerOn && (
        <CallControl
          label="Speaker"
          icon={Volume2}
          isChecked={isSpeakerOn}
          onPress={() => session.setSpeakerOn(!isSpeakerOn)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginHorizontal: -spacing.md, paddingRight: size.minTouchTarget },
  privacyNote: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: labelGap },
  status: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
});
