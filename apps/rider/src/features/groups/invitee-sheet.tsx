import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import { PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import type { Invitee } from '@campus-ride/domain/groups/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Avatar } from '@campus-ride/ui/components/symbols/avatar';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactPicker } from './contact-picker';
import { useInviteeForm } from './use-invitee-form';

interface InviteeListProps {
  invitees: Invitee[];
  /** Called on each addition and removal, so closing the sheet loses no invitee. */
  onChange: (invitees: Invitee[]) => void;
}

export function InviteeSheet({
  invitees,
  onChange,
  onClose,
}: InviteeListProps & { onClose: () => void }): ReactElement {
  const { contacts } = useDeviceServices();
  const form = useInviteeForm(invitees, onChange);
  const isCarFull = invitees.length + 1 >= MAX_SEAT_COUNT;

  return (
    <ModalSheet
      title="Invite friends"
      message="Add up to three friends who use Campus Ride. Each pays their own share."
      onClose={onClose}
      footer={
        invitees.length > 0 && form.phoneText === '' ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <Button label="Add friend" isLoading={form.isLookingUp} onPress={() => form.submitPhone(form.phoneText)} />
        )
      }
    >
      {invitees.length > 0 && <InviteeList invitees={invitees} isDisabled={form.isLookingUp} onChange={onChange} />}
      {isCarFull ? (
        <Banner tone="primary" icon={UsersRound} title="That’s four of you, so the whole car is yours." />
      ) : (
        <>
          {contacts && (
            <ContactPicker contacts={contacts} onPick={(phone) => form.submitPhone(formatPhoneNumber(phone))} />
          )}
          <TextField
            {...PHONE_FIELD.inputProps}
            label="Friend’s mobile number"
            hint="They get the invite when you book."
            autoComplete="off"
            value={form.phoneText}
            error={form.errorMessage}
            onChangeText={form.changePhoneText}
            onSubmitEditing={() => form.submitPhone(form.phoneText)}
          />
        </>
      )}
    </ModalSheet>
  );
}

function InviteeList({ invitees, isDisabled, onChange }: InviteeListProps & { isDisabled: boolean }): ReactElement {
  return (
    <View>
      {invitees.map(({ id, name }, index) => (
        <ListRow
          key={id}
          title={name}
          leading={<Avatar name={name} />}
          hasDivider={index < invitees.length - 1}
          trailing={
            <IconButton
              icon={CircleMinus}
              color="textSecondary"
              accessibilityLabel={`Remove ${name}`}
              isDisabled={isDisabled}
              onPress={() => onChange(invitees.filter((invitee) => invitee.id !== id))}
            />
          }
        />
      ))}
    </View>
  );
}
