import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStopSharingMutation } from './queries';

interface SharingSheetProps {
  booking: Booking;
  onShareAgain: () => void;
  onClose: () => void;
}

export function SharingSheet({ booking, onShareAgain, onClose }: SharingSheetProps): ReactElement {
  const stopMutation = useStopSharingMutation(booking.id);
  const showToast = useToast();

  function stopSharing(): void {
    stopMutation.mutate(undefined, {
      onSuccess() {
        showToast('Sharing stopped. The link no longer works.');
        onClose();
      },
    });
  }

  const footer = (
    <>
      <Button label="Share again" icon={Share} onPress={onShareAgain} />
      <Button label="Stop sharing" variant="dangerText" isLoading={stopMutation.isPending} onPress={stopSharing} />
    </>
  );
  return (
    <ModalSheet
      title="You’re sharing this ride"
      message="Anyone with the link can see the driver and where the car is, until drop-off."
      footer={footer}
      onClose={onClose}
    >
      {stopMutation.error && <Banner tone="danger" title={getErrorMessage(stopMutation.error)} />}
    </ModalSheet>
  );
}
