import type { Call } from '@campus-ride/domain/calls/schemas';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useOpenSettings } from '../device/use-open-settings';
import { getErrorMessage } from '../errors/get-error-message';
import { CallControl } from './call-control';
import { CallLayout } from './call-layout';
import type { CallOutcome } from './call-state';
import { useStartCall } from './use-start-call';

const HAS_SYSTEM_SETTINGS = Platform.OS !== 'web';
const ICON_SIZE = 44;

interface EndedCallScreenProps {
  call: Call;
  outcome: Exclude<CallOutcome, 'dismissed' | 'hungUp' | 'missed'>;
  error: unknown;
  onClose: () => void;
}

export function EndedCallScreen(props: EndedCallScreenProps): ReactElement {
  const { call, outcome, onClose } = props;
  const startCall = useStartCall();
  const openSettings = useOpenSettings();
  const { title, message } = describeOutcome(props);
  const isMicrophoneDenied = outcome === 'microphoneDenied';

  function handleSettingsPress(): void {
    onClose();
    openSettings();
  }

  const controls = (
    <>
      <CallControl label="Close" icon={X} onPress={onClose} />
      {isMicrophoneDenied && HAS_SYSTEM_SETTINGS ? (
        <CallControl label="Open Settings" icon={Settings} onPress={handleSettingsPress} />
      ) : (
        <CallControl label={`Call ${call.peerName}`} icon={Phone} variant="answer" onPress={() => startCall(call)} />
      )}
    </>
  );

  return (
    <CallLayout
      symbol={<Icon icon={isMicrophoneDenied ? MicOff : PhoneMissed} color="onAccent" size={ICON_SIZE} />}
      controls={controls}
    >
      <LiveRegion role="alert" announcement={`${title}. ${message}`} style={styles.summary}>
        <Text role="heading" variant="title" color="onBrandSurface" align="center">
          {title}
        </Text>
        <Text color="onBrandSurfaceSecondary" align="center">
          {message}
        </Text>
      </LiveRegion>
    </CallLayout>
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
  summary: { gap: spacing.sm, maxWidth: 300 },
});
