import { Alert, Stack, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

interface NoticeListProps {
  title: string;
  tone: 'warning' | 'danger';
  messages: string[];
}

/** Renders nothing if `messages` is empty. */
export function NoticeList({ title, tone, messages }: NoticeListProps): ReactElement | null {
  if (messages.length === 0) return null;

  return (
    <Alert color={tone} title={title} icon={<TriangleAlert size={18} />} p="sm">
      <Stack gap={4}>
        {[...new Set(messages)].map((message) => (
          <Text key={message}>{message}</Text>
        ))}
      </Stack>
    </Alert>
  );
}
