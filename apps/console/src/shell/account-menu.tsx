import { endStaffSessionEndpoint } from '@campus-ride/domain/console/session';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { Menu, UnstyledButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleUserRound, LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { requestApi } from '../api/request-api';
import { saveSessionToken } from '../api/session-token';
import { ROLE_LABELS } from '../features/staff/role-labels';
import { useStaff } from '../session/session-context';
import classes from './navigation.module.css';

/** The token is deleted without waiting for the response, so that signing out also works offline. */
async function signOut(): Promise<void> {
  const revocation = requestApi(endStaffSessionEndpoint, {});
  saveSessionToken(null);
  await revocation;
}

export function AccountMenu(): ReactElement {
  const { name, role, sessionExpiresAt } = useStaff();
  const signOutMutation = useMutation({ mutationFn: signOut });

  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.link} mt="auto">
          <CircleUserRound size={18} />
          {getFirstName(name)} · {ROLE_LABELS[role]}
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Signed in until {formatTime(sessionExpiresAt)}</Menu.Label>
        <Menu.Item leftSection={<LogOut size={16} />} onClick={() => signOutMutation.mutate()}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
