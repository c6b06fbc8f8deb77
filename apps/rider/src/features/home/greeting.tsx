import { useProfile } from '@campus-ride/client/profile/use-profile';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';

export function Greeting(): ReactElement {
  const { name } = useProfile();
  return <Text variant="title">Akwaaba, {getFirstName(name)}</Text>;
}
