import { ActionIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps): ReactElement {
  return (
    <ActionIcon
      aria-label={label}
      title={label}
      variant="subtle"
      color="neutral"
      size="var(--control-height)"
      onClick={onClick}
    >
      <Icon size={18} />
    </ActionIcon>
  );
}
