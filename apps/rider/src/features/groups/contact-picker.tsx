import type { ContactsService } from '@campus-ride/client/device-types/device-services';
import { useOpenSettings } from '@campus-ride/client/device/use-open-settings';
import { formatPhoneNumber, parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { useMutation } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type PickResult = { status: 'denied' | 'dismissed' } | { status: 'picked'; phones: string[] };

async function pickContact(contacts: ContactsService): Promise<PickResult> {
  if ((await contacts.requestPermission()) !== 'granted') return { status: 'denied' };

  const phoneNumbers = await contacts.pickPhoneNumbers();
  if (phoneNumbers === null) return { status: 'dismissed' };
  return { status: 'picked', phones: [...new Set(phoneNumbers.flatMap((text) => parsePhoneNumber(text) ?? []))] };
}

interface ContactPickerProps {
  contacts: ContactsService;
  /** Receives one E.164 number. A contact's other numbers never leave the device. */
  onPick: (phone: string) => void;
}

export function ContactPicker({ contacts, onPick }: ContactPickerProps): ReactElement {
  const openSettings = useOpenSettings();
  const pickMutation = useMutation({
    mutationFn: () => pickContact(contacts),
    onSuccess: (result) => {
      const [phone, ...otherPhones] = result.status === 'picked' ? result.phones : [];
      if (phone && otherPhones.length === 0) onPick(phone);
    },
  });
  const phones = pickMutation.data?.status === 'picked' ? pickMutation.data.phones : null;

  function selectPhone(phone: string): void {
    pickMutation.reset();
    onPick(phone);
  }

  function handleSettingsPress(): void {
    pickMutation.reset();
    openSettings();
  }

  if (pickMutation.data?.status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BookUser}
        title="Contacts are off"
        message="Add friends by number, or allow contacts in Settings."
        onPress={handleSettingsPress}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={BookUser}
        label="Choose from contacts"
        isLoading={pickMutation.isPending}
        onPress={() => pickMutation.mutate()}
      />
      {pickMutation.isError && (
        <Banner tone="warning" title="We couldn’t read that contact. Type their number instead." />
      )}
      {phones?.length === 0 && <Banner tone="warning" title="That contact has no Ghanaian mobile number." />}
      {phones && phones.length > 1 && (
        <View>
          <Text variant="captionStrong">Which number do they use for Campus Ride?</Text>
          {phones.map((phone) => (
            <ListRow
              key={phone}
              icon={Smartphone}
              title={formatPhoneNumber(phone)}
              hasChevron
              onPress={() => selectPhone(phone)}
            />
          ))}
        </View>
      )}
    </>
  );
}
