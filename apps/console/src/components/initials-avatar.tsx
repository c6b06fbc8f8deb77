import { getInitials } from '@campus-ride/domain/text/get-initials';
import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';

export function InitialsAvatar({ name }: { name: string }): ReactElement {
  return (
    <ThemeIcon aria-hidden variant="light" color="neutral" size={34} radius="50%" fz="xs" fw={600}>
      {getInitials(name)}
    </ThemeIcon>
  );
}
