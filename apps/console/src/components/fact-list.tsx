import { Box, Group, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface Fact {
  label: string;
  value: ReactNode;
}

/** Labelled values. A fact whose value renders nothing is left out. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Stack component="dl" gap={6} m={0}>
      {facts
        .filter(({ value }) => value === 0 || Boolean(value))
        .map(({ label, value }) => (
          <Group key={label} justify="space-between" align="baseline" wrap="nowrap">
            <Box component="dt" c="dimmed" flex="none" maw="60%">
              {label}
            </Box>
            <Box component="dd" m={0} miw={0} ta="right">
              {value}
            </Box>
          </Group>
        ))}
    </Stack>
  );
}
