import type { AccountSummary } from '@campus-ride/domain/console/riders';
import { Button, Menu } from '@mantine/core';
import { ChevronDown, Gift } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  ReinstateDialog,
  ReleasePhoneDialog,
  ResetEmailDialog,
  ResetPhoneDialog,
  SuspendDialog,
} from './account-dialogs';
import { formatAccountName } from './account-table';
import { GoodwillDialog } from './balance-dialogs';

const DIALOG_BY_ACTION = {
  credit: GoodwillDialog,
  resetPhone: ResetPhoneDialog,
  resetEmail: ResetEmailDialog,
  releasePhone: ReleasePhoneDialog,
  suspend: SuspendDialog,
  reinstate: ReinstateDialog,
};

export function RiderActions({ account }: { account: AccountSummary }): ReactElement {
  const [action, setAction] = useState<keyof typeof DIALOG_BY_ACTION | null>(null);
  const SelectedDialog = action && DIALOG_BY_ACTION[action];
  const { id, phone, isSuspended } = account;

  return (
    <>
      <Button variant="default" leftSection={<Gift size={16} />} onClick={() => setAction('credit')}>
        Give credit
      </Button>
      <Menu>
        <Menu.Target>
          <Button variant="default" rightSection={<ChevronDown size={16} />}>
            Account
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item onClick={() => setAction('resetPhone')}>Reset phone number</Menu.Item>
          <Menu.Item onClick={() => setAction('resetEmail')}>Reset email</Menu.Item>
          {phone && <Menu.Item onClick={() => setAction('releasePhone')}>Release a recycled number</Menu.Item>}
          <Menu.Item component={Link} to={`/audit-log?subjectId=${id}`}>
            See its audit log
          </Menu.Item>
          {phone && isSuspended && <Menu.Item onClick={() => setAction('reinstate')}>Reinstate</Menu.Item>}
          {!isSuspended && (
            <Menu.Item c="danger" onClick={() => setAction('suspend')}>
              Suspend
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {SelectedDialog && <SelectedDialog id={id} name={formatAccountName(account)} onClose={() => setAction(null)} />}
    </>
  );
}
