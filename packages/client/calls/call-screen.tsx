import { Avatar } from '@campus-ride/ui/components/avatar';
import { Chip } from '@campus-ride/ui/components/chip';
import { IconButton } from '@campus-ride/ui/components/icon-button';
import { Pulse } from '@campus-ride/ui/components/pulse';
import { Text } from '@campus-ride/ui/components/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../device/use-device-services';
import { CallControl } from './call-control';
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
  const { colors } = useTheme();
  const { call, phase } = state;
  const statusText = useCallStatusText(state);
  const ringStyle = [
    StyleSheet.absoluteFill,
    styles.ring,
    { borderColor: colors.primary, outlineColor: colors.primarySoft },
  ];
  const status = (
    <Text
      variant="subheading"
      color={phase === 'reconnecting' ? 'warning' : 'primary'}
      align="center"
      style={styles.status}
    >
      {statusText}
    </Text>
  );

  return (
    <>
      <View style={styles.header}>
        <IconButton icon={ChevronDown} variant="filled" accessibilityLabel="Minimise call" onPress={onMinimize} />
        <Chip icon={Lock} label="Numbers stay hidden" />
      </View>
      <View style={styles.peer}>
        <View style={styles.avatar}>
          {phase === 'active' ? <View style={ringStyle} /> : <Pulse style={ringStyle} />}
          <Avatar name={call.peerName} size="extraLarge" />
        </View>
        <Text role="heading" variant="title" align="center">
          {call.peerName}
        </Text>
        <Text color="textSecondary">{`Your ${call.peerRole}`}</Text>
        {phase === 'active' ? (
          status
        ) : (
          <LiveRegion announcement={`${call.peerName}, ${statusText}`}>{status}</LiveRegion>
        )}
      </View>
      <View style={styles.controls}>
        <CallControls session={session} state={state} />
      </View>
    </>
  );
}

function CallControls({ session, state }: CallControlsProps): ReactElement {
  const { callMedia } = useDeviceServices();
  const { phase, isMuted, isSpeakerOn } = state;

  if (phase === 'incoming') {
    return (
      <>
        <CallControl label="Decline" icon={PhoneOff} variant="danger" onPress={() => session.hangUp()} />
        <CallControl label="Answer" icon={Phone} variant="primary" onPress={() => session.answerCall()} />
      </>
    );
  }
  // End call takes the position of Decline, so that a double tap on Answer does not end the call.
  return (
    <>
      <CallControl label="End call" icon={PhoneOff} variant="danger" onPress={() => session.hangUp()} />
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
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  peer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  avatar: { marginVertical: spacing.xxxl, padding: spacing.sm },
  ring: { borderWidth: 3, borderRadius: radius.pill, outlineStyle: 'solid', outlineWidth: spacing.lg },
  status: { marginTop: spacing.md, fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
});
