import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { PICKUP_CODE_LENGTH } from '@campus-ride/domain/dispatch/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { CodeInput } from '@campus-ride/ui/components/inputs/code-input';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { useState, type ReactElement } from 'react';
import { usePickUpMutation } from './queries';
import type { WaypointDialogProps } from './waypoint-dialog-context';

/** The right code completes the waypoint, which unmounts this sheet. */
export function PickupCodeSheet({ waypoint, onClose }: WaypointDialogProps): ReactElement {
  const [code, setCode] = useState('');
  const pickUpMutation = usePickUpMutation(waypoint.bookingId);

  function handleChange(nextCode: string): void {
    setCode(nextCode);
    pickUpMutation.reset();
  }

  function submitCode(completeCode: string): void {
    pickUpMutation.mutate(completeCode, { onError: () => playHaptic('error') });
  }

  return (
    <ModalSheet
      title={`Ask ${waypoint.passengerName} for the code`}
      message={waypoint.isGuest ? 'It’s in the text message we sent them.' : 'It’s on their ride screen.'}
      onClose={onClose}
      footer={
        <Button
          size="driver"
          label="Start trip"
          disabledReason={code.length < PICKUP_CODE_LENGTH ? `Enter all ${PICKUP_CODE_LENGTH} digits` : undefined}
          isLoading={pickUpMutation.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput
        accessibilityLabel="Pickup code"
        length={PICKUP_CODE_LENGTH}
        value={code}
        onChange={handleChange}
        onComplete={submitCode}
        error={pickUpMutation.error && getErrorMessage(pickUpMutation.error)}
      />
    </ModalSheet>
  );
}
