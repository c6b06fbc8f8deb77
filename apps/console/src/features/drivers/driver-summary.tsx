import type { DriverRecord } from '@campus-ride/domain/console/drivers';
import { formatDocumentWarning, listDocumentWarnings } from '@campus-ride/domain/drivers/documents';
import { getInitials } from '@campus-ride/domain/text/get-initials';
import { Avatar, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { getServerTime } from '../../api/server-clock';
import { StatusBadge, type Status } from '../../components/status-badge';

const STATUSES: Record<DriverRecord['status'], Status> = {
  onDuty: { label: 'On duty', tone: 'primary' },
  offDuty: { label: 'Off duty' },
  suspended: { label: 'Suspended', tone: 'danger' },
  deleted: { label: 'Account deleted' },
};

export function DriverAvatar({ driver, size }: { driver: DriverRecord; size: number }): ReactElement {
  return (
    <Avatar aria-hidden src={driver.photoUrl} alt="" color="neutral" size={size}>
      {getInitials(driver.name)}
    </Avatar>
  );
}

export function DriverBadges({ driver }: { driver: DriverRecord }): ReactElement {
  return (
    <Group gap={6} justify="end">
      {listDocumentWarnings(driver, getServerTime()).map((warning) => (
        <StatusBadge
          key={warning.kind}
          label={formatDocumentWarning(warning)}
          tone={warning.isExpired ? 'danger' : 'warning'}
        />
      ))}
      <StatusBadge {...STATUSES[driver.status]} />
    </Group>
  );
}
