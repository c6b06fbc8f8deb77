import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useOfferResponseMutation } from './queries';

export function AcceptOfferButton({ offerId }: { offerId: string }): ReactElement {
  const acceptMutation = useOfferResponseMutation('accept');
  return (
    <Button
      size="driver"
      label="Accept"
      isLoading={acceptMutation.isPending}
      onPress={() => acceptMutation.mutate(offerId)}
    />
  );
}

export function DeclineOfferChip({ offerId }: { offerId: string }): ReactElement {
  const declineMutation = useOfferResponseMutation('decline');
  return (
    <Chip
      variant="floating"
      icon={X}
      label="Decline"
      isLoading={declineMutation.isPending}
      onPress={() => declineMutation.mutate(offerId)}
    />
  );
}
