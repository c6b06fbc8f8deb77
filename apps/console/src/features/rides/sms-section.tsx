import type { SmsStatusView } from '@campus-ride/domain/console/bookings';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { ReactElement } from 'react';
import { formatTimestamp } from '../../components/format-timestamp';
import { ListRow, RowList } from '../../components/list-row';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';

const SMS_STATUSES: Record<SmsStatusView['status'], Status> = {
  queued: { label: 'Sending', tone: 'warning' },
  sent: { label: 'Sent' },
  delivered: { label: 'Delivered', tone: 'primary' },
  failed: { label: 'Not delivered', tone: 'danger' },
};

export function SmsSection({ smsStatuses }: { smsStatuses: SmsStatusView[] }): ReactElement {
  const isEmpty = smsStatuses.length === 0;

  return (
    <Section title="Texts" description={isEmpty && 'None about this ride in the last 30 days.'}>
      {!isEmpty && (
        <RowList label="Texts">
          {smsStatuses.map(({ id, recipient, status, createdAt }) => (
            <ListRow
              key={id}
              title={`To ${formatPhoneNumber(recipient)}`}
              subtitle={formatTimestamp(createdAt)}
              trailing={<StatusBadge {...SMS_STATUSES[status]} />}
            />
          ))}
        </RowList>
      )}
    </Section>
  );
}
