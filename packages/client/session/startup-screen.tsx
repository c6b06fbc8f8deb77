import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { UpdateGate } from '../app-update/update-gate';
import { QueryFallback } from '../query/query-fallback';
import { SignOutButton } from './sign-out-button';

/** Shown while a query that every screen depends on has no data, which is only before it is first cached. */
export function StartupScreen({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <UpdateGate>
      <Screen title="Campus Ride" footer={query.isFetching ? null : <SignOutButton />}>
        <QueryFallback query={query} skeleton={<ListSkeleton accessibilityLabel="Loading" rowCount={4} />} />
      </Screen>
    </UpdateGate>
  );
}
