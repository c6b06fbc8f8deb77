import type { Tone } from '@campus-ride/ui/theme/tones';
import { Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface StatCardProps {
  label: string;
  value: ReactNode;
  caption?: ReactNode;
  tone?: Tone;
}

export function StatCard({ label, value, caption, tone = 'neutral' }: StatCardProps): ReactElement {
  return (
    <Paper withBorder p="md">
      <Text c="dimmed">{label}</Text>
      <Text c={tone} fz={{ base: 21, sm: 28 }} fw={700} lh={1.25} lts="-0.025em">
        {value}
      </Text>
      {caption && (
        <Text c="dimmed" size="xs">
          {caption}
        </Text>
      )}
    </Paper>
  );
}
