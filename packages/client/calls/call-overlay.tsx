import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { usePathname } from 'expo-router';
import { use, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SOS_PATH } from '../sos/sos-routes';
import { CallInterruptionContext, useInterruptibleMinimizedState } from './call-interruption';
import { CallScreen } from './call-screen';
import type { CallSession } from './call-session';
import { CallWindow } from './call-window';
import { EndedCallScreen } from './ended-call-screen';
import { MinimizedCall } from './minimized-call';
import { usePhaseEffects } from './use-phase-effects';

interface CallOverlayProps {
  session: CallSession;
  onDismiss: () => void;
}

export function CallOverlay({ session, onDismiss }: CallOverlayProps): ReactElement | null {
  const state = useStore(session.store);
  const { call, phase, outcome } = state;
  const showToast = useToast();
  const isOnSosScreen = usePathname() === SOS_PATH;
  const interruptionId = isOnSosScreen ? SOS_PATH : use(CallInterruptionContext);
  const [isMinimized, setIsMinimized] = useInterruptibleMinimizedState(interruptionId);
  usePhaseEffects(session, phase);

  // These outcomes need no action, so they do not cover the map or the SOS button.
  useEffect(() => {
    if (outcome === 'hungUp') showToast('Call ended');
    if (outcome === 'missed') showToast(`Missed call from ${call.peerName}`);
  }, [outcome, call.peerName, showToast]);

  if (outcome === 'dismissed' || outcome === 'hungUp' || outcome === 'missed') return null;
  if (outcome === null && isMinimized) {
    return <MinimizedCall state={state} isInHeader={isOnSosScreen} onPress={() => setIsMinimized(false)} />;
  }
  if (interruptionId !== null && outcome !== null) return null;

  const closeWindow = outcome === null ? (): void => setIsMinimized(true) : onDismiss;
  return (
    <CallWindow title={`Call with ${call.peerName}`} onRequestClose={closeWindow}>
      <TapGuard resetKey={outcome ?? (phase === 'incoming' ? phase : 'ongoing')}>
        {outcome === null ? (
          <CallScreen session={session} state={state} onMinimize={closeWindow} />
        ) : (
          <EndedCallScreen call={call} outcome={outcome} error={state.error} onClose={closeWindow} />
        )}
      </TapGuard>
    </CallWindow>
  );
}
