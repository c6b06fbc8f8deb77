import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { DebtList } from '@campus-ride/domain/debts/schemas';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { DebtCard } from './debt-card';
import { useDebtsQuery } from './queries';

export function DebtsScreen(): ReactElement {
  const debtsQuery = useDebtsQuery();
  const debtList = debtsQuery.data;

  return (
    <Screen navigation="back" title="What you owe" onRefresh={debtsQuery.refetch}>
      {debtList ? (
        <DebtCards debtList={debtList} />
      ) : (
        <QueryFallback
          query={debtsQuery}
          skeleton={<ListSkeleton accessibilityLabel="Loading what you owe" rowCount={2} />}
        />
      )}
    </Screen>
  );
}

function DebtCards({ debtList: { debts, isBookingBlocked } }: { debtList: DebtList }): ReactElement {
  if (debts.length === 0) {
    return (
      <EmptyState
        illustration="wallet"
        title="All settled"
        message="You don’t owe anything."
        action={{ label: 'Done', onPress: navigateBack }}
      />
    );
  }

  return (
    <>
      <ConnectionBanner />
      {isBookingBlocked && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="Booking is paused"
          message="Pay or dispute these to book again."
        />
      )}
      <TapGuard resetKey={String(debts.length)}>
        {debts.map((debt) => (
          <DebtCard key={debt.id} debt={debt} />
        ))}
      </TapGuard>
    </>
  );
}
