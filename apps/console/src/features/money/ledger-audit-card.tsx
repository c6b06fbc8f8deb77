import { getLedgerAuditEndpoint, startLedgerAuditEndpoint, type LedgerAudit } from '@campus-ride/domain/console/money';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Anchor, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useState, type ReactElement } from 'react';
import { getChangeErrorMessage } from '../../api/get-error-message';
import { useApiMutation } from '../../api/use-api-mutation';
import { LIVE_POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { Dialog } from '../../components/dialog';
import { formatTimestamp } from '../../components/format-timestamp';
import { NoticeList } from '../../components/notice-list';
import { StatCard } from '../../components/stat-card';
import type { Status } from '../../components/status-badge';
import { useCampus } from '../../session/session-context';

function describeAudit(audit: LedgerAudit | null | undefined, isError: boolean): Status {
  if (audit === undefined) return { label: isError ? 'Didn’t load' : '…' };
  if (audit === null) return { label: 'Not checked' };
  if (audit.violationCount === 0) return { label: 'Balanced', tone: 'primary' };
  return { label: formatCount(audit.violationCount, 'problem'), tone: 'danger' };
}

export function LedgerAuditCard(): ReactElement {
  const params = { campusId: useCampus().id };
  const startAudit = useApiMutation(startLedgerAuditEndpoint);
  const [isOpen, dialog] = useDisclosure();
  // A requested audit is pending for as long as the latest result is the one from before the request.
  const [request, setRequest] = useState<{ previousSequenceNumber?: string }>();
  const isAuditPending = (latestAudit?: LedgerAudit | null): boolean =>
    request !== undefined && request.previousSequenceNumber === latestAudit?.sequenceNumber;
  const { data, isError } = useApiQuery(
    getLedgerAuditEndpoint,
    { params },
    { refetchInterval: ({ state }) => (isAuditPending(state.data?.audit) ? LIVE_POLL_INTERVAL_MS : false) },
  );
  const audit = data?.audit;
  const { label, tone } = describeAudit(audit, isError);

  function requestAudit(): void {
    startAudit.mutate(
      { params },
      {
        onSuccess: () => setRequest({ previousSequenceNumber: audit?.sequenceNumber }),
        onError: (error) => notifications.show({ color: 'danger', message: getChangeErrorMessage(error) }),
      },
    );
  }

  const caption = (
    <>
      {audit ? formatTimestamp(audit.checkedAt) : 'Runs each night'}
      {' · '}
      {isAuditPending(audit) ? (
        'Checking…'
      ) : (
        <Anchor component="button" inherit onClick={requestAudit}>
          Check now
        </Anchor>
      )}
      {tone === 'danger' && (
        <Anchor component="button" inherit ml="xs" onClick={dialog.open}>
          Details
        </Anchor>
      )}
    </>
  );

  return (
    <>
      <StatCard label="Ledger" value={label} tone={tone} caption={caption} />
      {isOpen && audit && (
        <Dialog title="The ledger doesn’t balance" size="xl" onClose={dialog.close}>
          <Text c="dimmed" mb="sm">
            Hold payouts, and tell whoever runs your server. The check covers every campus, so only an admin of all of
            them sees what it found.
          </Text>
          <NoticeList tone="danger" title="Amounts are in pesewas" messages={audit.violations} />
        </Dialog>
      )}
    </>
  );
}
