import { Button } from '@campus-ride/ui/components/buttons/button';
import { useToast } from '@campus-ride/ui/components/states/toast';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { openSafeComposer, openSosComposer } from './sos-composer';
import type { StoredSosEvent } from './stored-sos-events';
import { useSosContext } from './use-sos-context';

/** Opens the composer with the SOS, or with "I'm safe" once the event has ended. */
export function OpenComposerButton({ event }: { event: StoredSosEvent }): ReactElement {
  const sosContext = useSosContext();
  const showToast = useToast();

  async function handlePress(): Promise<void> {
    const openComposer = event.report.isMarkedSafe ? openSafeComposer : openSosComposer;
    if (!(await openComposer(sosContext, event))) showToast('This device can’t send texts');
  }

  return (
    <Button
      label="Messages"
      accessibilityLabel="Open Messages"
      icon={MessageSquare}
      variant="secondary"
      onPress={() => void handlePress()}
    />
  );
}
