import { Flex, Group, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface ShellBannerProps {
  icon: LucideIcon;
  tone: 'danger' | 'warning';
  actions?: ReactNode;
  children: ReactNode;
}

const COLORS_BY_TONE = {
  danger: { bg: 'var(--color-dangerSoft)', c: 'var(--color-danger)' },
  warning: { bg: 'var(--color-accent)', c: 'var(--color-onAccent)' },
};

/** A strip above every page. */
export function ShellBanner({ icon: Icon, tone, actions, children }: ShellBannerProps): ReactElement {
  return (
    <Flex {...COLORS_BY_TONE[tone]} direction={{ base: 'column', sm: 'row' }} gap="xs" px="var(--page-padding)" py="xs">
      <Group flex={1} gap="sm" wrap="nowrap">
        <Icon size={20} />
        <Text flex={1} miw={0}>
          {children}
        </Text>
      </Group>
      {actions && (
        <Group gap="xs" wrap="nowrap">
          {actions}
        </Group>
      )}
    </Flex>
  );
}
