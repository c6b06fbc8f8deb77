import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';

interface SectionProps {
  title?: string;
  description?: ReactNode;
  /** Shown beside `title`. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, actions, children }: SectionProps): ReactElement {
  const titleId = useId();

  return (
    <Paper component="section" aria-labelledby={title && titleId} withBorder p="md" miw={0}>
      <Stack gap="sm">
        {title && (
          <Group justify="space-between" gap="xs">
            <div>
              <Title order={2} id={titleId}>
                {title}
              </Title>
              {description && <Text c="dimmed">{description}</Text>}
            </div>
            {actions && <Group gap="xs">{actions}</Group>}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
