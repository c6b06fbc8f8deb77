import type { Tone } from '@campus-ride/ui/theme/tones';
import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, tone = 'primary', action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="sm" px="md" py={40} ta="center">
      <ThemeIcon variant="light" color={tone} size={56} radius="50%">
        <Icon size={26} />
      </ThemeIcon>
      <div>
        <Text size="lg" fw={600}>
          {title}
        </Text>
        <Text c="dimmed" maw={360}>
          {message}
        </Text>
      </div>
      {action}
    </Stack>
  );
}
