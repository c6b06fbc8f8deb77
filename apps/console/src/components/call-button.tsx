import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { ActionIcon, Button } from '@mantine/core';
import { Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useIsPhone } from './use-is-phone';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const isPhone = useIsPhone();
  const number = formatPhoneNumber(phone);
  const linkProps = { href: `tel:${phone}`, 'aria-label': `Call ${name} on ${number}` };

  return isPhone ? (
    <ActionIcon component="a" {...linkProps} variant="light" size="var(--control-height)">
      <Phone size={18} />
    </ActionIcon>
  ) : (
    <Button component="a" {...linkProps} variant="default" leftSection={<Phone size={16} />}>
      {number}
    </Button>
  );
}
