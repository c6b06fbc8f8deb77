import { Group, Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './action-bar.module.css';

interface ActionBarProps {
  title: string;
  caption?: ReactNode;
  children: ReactNode;
}

/** Stays at the bottom of the page. Make it the last child of a `Page`. */
export function ActionBar({ title, caption, children }: ActionBarProps): ReactElement {
  return (
    <Paper p="md" withBorder className={classes.actionBar}>
      <Group justify="space-between" gap="xs">
        <div role="status">
          <Text fw={600}>{title}</Text>
          {caption && <Text c="dimmed">{caption}</Text>}
        </div>
        <Group gap="xs">{children}</Group>
      </Group>
    </Paper>
  );
}
