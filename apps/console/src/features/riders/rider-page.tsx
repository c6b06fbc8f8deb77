import {
  getRiderDetailsEndpoint,
  listRiderBookingsEndpoint,
  type AccountSummary,
  type RiderDetails,
} from '@campus-ride/domain/console/riders';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import { Button, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';
import { requestApi } from '../../api/request-api';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { CallButton } from '../../components/call-button';
import { CorrectionList } from '../../components/correction-list';
import { formatFullDate } from '../../components/format-timestamp';
import { LoadMoreButton } from '../../components/load-more-button';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { RecordColumns } from '../../components/record-columns';
import { Section } from '../../components/section';
import { StatCard } from '../../components/stat-card';
import { StatusBadge } from '../../components/status-badge';
import { useIsAdmin } from '../../session/session-context';
import { BookingTable } from '../rides/booking-table';
import { formatAccountName } from './account-table';
import { RiderActions } from './rider-actions';
import { DebtsSection, PassesSection, PaymentsSection, WalletActivitySection } from './wallet-sections';

function RidesSection({ riderId }: { riderId: string }): ReactElement {
  const bookingsQuery = usePagedQuery([listRiderBookingsEndpoint.url, riderId], (cursor) =>
    requestApi(listRiderBookingsEndpoint, { params: { id: riderId }, querystring: { cursor } }),
  );

  return (
    <Section title="Rides" description="Open a ride to refund its fare.">
      <QueryState query={bookingsQuery}>
        {(bookings) => (
          <BookingTable bookings={bookings} hasPeopleColumns={false} emptyState={<Text c="dimmed">None yet.</Text>} />
        )}
      </QueryState>
      <LoadMoreButton query={bookingsQuery} />
    </Section>
  );
}

function HeaderActions({ account }: { account: AccountSummary }): ReactElement {
  const isAdmin = useIsAdmin();

  return (
    <>
      {account.phone && <CallButton name={formatAccountName(account)} phone={account.phone} />}
      {account.plate && (
        <Button component={Link} to={`/drivers/${account.id}`} variant="default">
          Driver record
        </Button>
      )}
      {isAdmin && account.email && <RiderActions account={account} />}
    </>
  );
}

function RiderSections(details: RiderDetails): ReactElement {
  const { account, balancePesewas, goodwillPesewas, debts, corrections } = details;
  const aside = (
    <>
      {debts.length > 0 && <DebtsSection {...details} />}
      <PassesSection {...details} />
      <WalletActivitySection {...details} />
    </>
  );

  return (
    <RecordColumns aside={aside}>
      <SimpleGrid cols={2}>
        <StatCard
          label="Wallet"
          value={formatCedis(balancePesewas)}
          caption={goodwillPesewas > 0 && `Includes ${formatCedis(goodwillPesewas)} of goodwill credit`}
        />
        <StatCard label="Owes" value={formatCedis(sumAmounts(debts))} tone={debts.length > 0 ? 'danger' : 'neutral'} />
      </SimpleGrid>
      <RidesSection riderId={account.id} />
      <PaymentsSection {...details} />
      {corrections.length > 0 && (
        <Section title="Refunds and credits">
          <CorrectionList corrections={corrections} />
        </Section>
      )}
    </RecordColumns>
  );
}

function RiderContent(details: RiderDetails): ReactElement {
  const { account } = details;
  const facts = [
    account.email ?? (account.phone && 'Books by phone, without an account'),
    `Joined ${formatFullDate(account.createdAt)}`,
  ];

  return (
    <Page
      title={formatAccountName(account)}
      badge={
        account.isSuspended && (
          <StatusBadge label={account.phone ? 'Suspended' : 'Suspended · number released'} tone="danger" />
        )
      }
      subtitle={facts.filter(Boolean).join(' · ')}
      actions={<HeaderActions account={account} />}
    >
      <RiderSections {...details} />
    </Page>
  );
}

export function RiderPage(): ReactElement {
  const { id = '' } = useParams();
  const detailsQuery = useApiQuery(getRiderDetailsEndpoint, { params: { id } });

  return (
    <QueryState query={detailsQuery} isFullPage>
      {(details) => <RiderContent {...details} />}
    </QueryState>
  );
}
