import type { Tone } from '@campus-ride/ui/theme/tones';
import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';

export interface Status {
  label: string;
  tone?: Tone;
}

export function StatusBadge({ label, tone = 'neutral' }: Status): ReactElement {
  return (
    <Badge
      component="span"
      variant="light"
      color={tone}
      radius="sm"
      h={22}
      px={8}
      fz="xs"
      fw={600}
      tt="none"
      lts={0}
      miw="max-content"
    >
      {label}
    </Badge>
  );
}
