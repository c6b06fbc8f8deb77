import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useDialer } from '@campus-ride/ui/feedback/use-dialer';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useDeploymentQuery } from '../deployment/queries';
import { useSmsComposer } from '../device/use-sms-composer';

const ROW_PROPS = { hasChevron: true, hasDivider: true, iconTone: 'primary' } as const;

interface OperatorContactProps {
  /** The number of the user's campus. It replaces the operator's public number. */
  campusPhone?: string;
  /** The start of the SMS. */
  smsText?: string;
}

export function OperatorContact({ campusPhone, smsText = '' }: OperatorContactProps): ReactElement {
  const { data, isLoading, refetch } = useDeploymentQuery();
  const phone = campusPhone ?? data?.operator.phone;
  const email = data?.operator.email;

  if (!phone && isLoading) return <ListSkeleton accessibilityLabel="Loading the operator’s number" rowCount={2} />;
  if (!phone && !data) {
    return (
      <Banner
        tone="warning"
        title="The operator’s number hasn’t loaded"
        message="Check your connection and try again."
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <View>
      {phone ? <PhoneRows phone={phone} smsText={smsText} /> : null}
      {email ? <EmailRow email={email} /> : null}
    </View>
  );
}

function PhoneRows({ phone, smsText }: { phone: string; smsText: string }): ReactElement {
  const dialNumber = useDialer();
  const openComposer = useSmsComposer();

  return (
    <>
      <ListRow
        {...ROW_PROPS}
        icon={Phone}
        title="Call the operator"
        subtitle={formatPhoneNumber(phone)}
        onPress={() => dialNumber(phone)}
      />
      <ListRow
        {...ROW_PROPS}
        icon={MessageSquare}
        title="Text the operator"
        subtitle="Works without data"
        onPress={() => openComposer(phone, smsText)}
      />
    </>
  );
}

function EmailRow({ email }: { email: string }): ReactElement {
  const showToast = useToast();

  function openEmailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() => showToast(`This device has no email app. Write to ${email}.`));
  }

  return <ListRow {...ROW_PROPS} icon={Mail} title="Email the operator" subtitle={email} onPress={openEmailApp} />;
}
