import { openMessages } from '@campus-ride/client/messages/message-routes';
import { Button } from '@campus-ride/ui/components/buttons/button';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

export function MessageDriverButton({ bookingId }: { bookingId: string }): ReactElement {
  return (
    <Button
      label="Message"
      icon={MessageCircle}
      variant="secondary"
      size="compact"
      onPress={() => openMessages(bookingId)}
    />
  );
}
