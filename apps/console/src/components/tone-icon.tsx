import type { Tone } from '@campus-ride/ui/theme/tones';
import { ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

export function ToneIcon({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  return (
    <ThemeIcon variant="light" color={tone} size={34} radius="50%">
      <Icon size={16} />
    </ThemeIcon>
  );
}
