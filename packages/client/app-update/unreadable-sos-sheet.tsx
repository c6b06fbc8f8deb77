import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { useState, type ReactElement } from 'react';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { CallEmergencyButton } from '../sos/call-emergency-button';
import { STORED_SOS_EVENTS } from '../sos/stored-sos-events';

/** Tells the user, once, that a stored SOS cannot be read and so will not be sent. */
export function UnreadableSosSheet(): ReactElement | null {
  const { localStore } = useAppRuntime();
  const [isOpen, setIsOpen] = useState(() => localStore.isUnreadable(STORED_SOS_EVENTS));

  function closeSheet(): void {
    localStore.write(STORED_SOS_EVENTS, localStore.read(STORED_SOS_EVENTS));
    setIsOpen(false);
  }

  if (!isOpen) return null;
  return (
    <ModalSheet
      title="Your SOS may not have been sent"
      message="An SOS saved on this phone couldn’t be read. If you still need help, call now or send another SOS."
      onClose={closeSheet}
      footer={<CallEmergencyButton />}
    />
  );
}
