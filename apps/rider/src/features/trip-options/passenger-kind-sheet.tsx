import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BookingDraft } from './use-booking-draft';

interface PassengerKindSheetProps {
  draft: BookingDraft;
  onSelect: (kind: 'self' | 'guest' | 'group') => void;
  onClose: () => void;
}

export function PassengerKindSheet({ draft, onSelect, onClose }: PassengerKindSheetProps): ReactElement {
  const isForGuest = draft.guest !== null;

  return (
    <ModalSheet title="Who’s riding?" onClose={onClose}>
      <View role="radiogroup" aria-label="Passenger">
        <ListRow
          icon={UserRound}
          title="For me"
          subtitle="You pay for every seat you book"
          isSelected={!isForGuest && !draft.isGroup}
          hasDivider
          onPress={() => onSelect('self')}
        />
        <ListRow
          icon={UsersRound}
          title="With friends"
          subtitle="Each pays their own share"
          isSelected={draft.isGroup}
          hasDivider
          onPress={() => onSelect('group')}
        />
        <ListRow
          icon={MessageSquareText}
          title="For someone else"
          subtitle={draft.guest?.name ?? 'They get the ride’s details by text'}
          isSelected={isForGuest}
          onPress={() => onSelect('guest')}
        />
      </View>
    </ModalSheet>
  );
}
