import { Flex, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

/** The two columns of a record's page. They stack on a narrow screen, `children` first. */
export function RecordColumns({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Flex direction={{ base: 'column', lg: 'row' }} gap="md">
      <Stack flex={{ lg: 1 }} miw={0}>
        {children}
      </Stack>
      <Stack w={{ lg: 420 }}>{aside}</Stack>
    </Flex>
  );
}
