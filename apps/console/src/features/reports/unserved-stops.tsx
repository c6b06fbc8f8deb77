import type { Report } from '@campus-ride/domain/console/reports';
import { Box, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { formatNumber } from '../../components/format-numbers';
import { Section } from '../../components/section';

const LISTED_STOP_COUNT = 6;

export function UnservedStops({ stops }: Pick<Report, 'stops'>): ReactElement {
  const unservedStops = stops
    .filter(({ unservedCount }) => unservedCount > 0)
    .sort((first, second) => second.unservedCount - first.unservedCount)
    .slice(0, LISTED_STOP_COUNT);
  const maxCount = unservedStops[0]?.unservedCount ?? 0;

  return (
    <Section title="Where riders found no driver">
      {maxCount === 0 && <Text c="dimmed">No request went without a driver on these dates.</Text>}
      <Stack component="ul" gap="sm" m={0} p={0}>
        {unservedStops.map(({ stopId, name, unservedCount }) => (
          <Group key={stopId} component="li" gap="sm" wrap="nowrap">
            <Text w="40%" truncate title={name}>
              {name}
            </Text>
            <Box flex={1}>
              <Box h={10} w={`${(unservedCount / maxCount) * 100}%`} bg="var(--color-accent)" bdrs="xl" />
            </Box>
            <Text fw={600} miw={32} ta="right">
              {formatNumber(unservedCount)}
            </Text>
          </Group>
        ))}
      </Stack>
    </Section>
  );
}
