import { Alert, Text } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

export function ErrorAlert({ message }: { message: string }): ReactElement {
  return (
    <Alert color="danger" icon={<CircleAlert size={18} />} p="sm">
      <Text c="danger">{message}</Text>
    </Alert>
  );
}
