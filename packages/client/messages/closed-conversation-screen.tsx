import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { ReactElement } from 'react';

export function ClosedConversationScreen(): ReactElement {
  const footer = (
    <TapGuard>
      <Button label="Done" onPress={navigateBack} />
    </TapGuard>
  );

  return (
    <Screen navigation="back" footer={footer}>
      <EmptyState illustration="history" title="This chat has closed" message="The ride has ended or changed driver." />
    </Screen>
  );
}
