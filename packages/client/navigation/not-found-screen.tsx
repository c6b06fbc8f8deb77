import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Screen } from '@campus-ride/ui/layout/screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen navigation="back">
      <EmptyState
        illustration="notFound"
        title="We can’t find that page"
        message="The link may be old or mistyped."
        action={{ label: 'Go home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
