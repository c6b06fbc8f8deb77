import type { Call } from '@campus-ride/domain/calls/schemas';
import { Button } from '@campus-ride/ui/components/button';
import { IconCircle } from '@campus-ride/ui/components/icon-circle';
import { Text } from '@campus-ride/ui/components/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { getErrorMessage } from '../errors/get-error-message';
import type { CallOutcome } from './call-state';
import { useStartCall } from './use-start-call';

const HAS_SYSTEM_SETTINGS = Platform.OS !== 'web';

interface EndedCallScreenProps {
  call: Call;
  outcome: Exclude<CallOutcome, 'dismissed' | 'hungUp' | 'missed'>;
  error: unknown;
  onClose: () => void;
}

export function EndedCallScreen(props: EndedCallScreenProps): ReactElement {
  const { call, outcome, onClose } = props;
  const startCall = useStartCall();
  const { title, message } = describeOutcome(props);
  const isMicrophoneDenied = outcome === 'microphoneDenied';

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <>
      <LiveRegion role="alert" announcement={`${title}. ${message}`} style={styles.summary}>
        <IconCircle icon={isMicrophoneDenied ? MicOff : PhoneMissed} tone="warning" size="large" />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </LiveRegion>
      {isMicrophoneDenied && HAS_SYSTEM_SETTINGS ? (
        <Button label="Open Settings" onPress={openSettings} />
      ) : (
        <Button label={`Call ${call.peerName}`} icon={Phone} onPress={() => startCall(call)} />
      )}
      <Button label="Close" variant="secondary" onPress={onClose} />
    </>
  );
}

function describeOutcome({ call, outcome, error }: EndedCallScreenProps): { title: string; message: string } {
  const retryAdvice =
    call.peerRole === 'driver' ? `${call.peerName} may be driving. Try again in a moment.` : 'Try again in a moment.';
  switch (outcome) {
    case 'noAnswer':
      return { title: 'No answer', message: retryAdvice };
    case 'declined':
      return { title: 'Call declined', message: retryAdvice };
    case 'busy':
      return { title: `${call.peerName} is on another call`, message: 'Try again in a moment.' };
    case 'dropped':
      return { title: 'Call dropped', message: 'The connection was lost. Check your signal and try again.' };
    case 'failed':
      return { title: 'Call failed', message: getErrorMessage(error) };
    case 'microphoneDenied': {
      const settingsName = HAS_SYSTEM_SETTINGS ? 'Settings' : 'your browser’s site settings';
      return {
        title: 'Allow the microphone',
        message: `${call.peerName} can’t hear you without it. Turn it on in ${settingsName}, then call again.`,
      };
    }
  }
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.md },
});
