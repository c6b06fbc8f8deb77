import type { Offer } from '@campus-ride/domain/dispatch/driver-state';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useOfferResponseMutation } from './queries';

export function AcceptOfferButton({ offer }: { offer: Offer }): ReactElement {
  const acceptMutation = useOfferResponseMutation('accept');
  return (
    <Button
      size="driver"
      label="Accept"
      isLoading={acceptMutation.isPending}
      onPress={() => acceptMutation.mutate(offer)}
    />
  );
}

export function DeclineOfferChip({ offer }: { offer: Offer }): ReactElement {
  const declineMutation = useOfferResponseMutation('decline');
  return (
    <Chip
      variant="floating"
      icon={X}
      label="Decline"
      isLoading={declineMutation.isPending}
      onPress={() => declineMutation.mutate(offer)}
    />
  );
}
