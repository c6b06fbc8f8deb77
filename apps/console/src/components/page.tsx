import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  /** Shown beside the title. */
  badge?: ReactNode;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function usePageTitle(title: string): void {
  useDocumentTitle(`${title} · Campus Ride console`);
}

export function Page({ title, badge, subtitle, actions, children }: PageProps): ReactElement {
  usePageTitle(title);

  return (
    <Stack p="var(--page-padding)" gap="md" mih="100%">
      <Group justify="space-between" gap="sm">
        <Stack gap={2} maw="100%">
          <Group gap="xs">
            <Title maw="100%">{title}</Title>
            {badge}
          </Group>
          {subtitle && <Text c="dimmed">{subtitle}</Text>}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
