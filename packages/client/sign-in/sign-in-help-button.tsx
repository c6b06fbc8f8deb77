import { Button } from '@campus-ride/ui/components/buttons/button';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function SignInHelpButton({ label = 'Get help' }: { label?: string }): ReactElement {
  return <Button label={label} variant="text" onPress={() => router.push('/sign-in/help')} />;
}
