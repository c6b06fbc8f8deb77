import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog } from '../../components/dialog';

/** While it is mounted, leaving the page needs a confirmation. */
export function LeaveGuard(): ReactElement | null {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog title="Leave without saving?" onClose={() => blocker.reset()}>
      <Text c="dimmed">Your changes on this page will be lost.</Text>
      <Group justify="end" gap="xs" mt="md">
        <Button variant="default" data-autofocus onClick={() => blocker.reset()}>
          Keep editing
        </Button>
        <Button color="danger" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </Group>
    </Dialog>
  );
}
