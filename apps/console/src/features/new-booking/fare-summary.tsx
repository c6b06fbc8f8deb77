import type { StaffQuote } from '@campus-ride/domain/console/staff-bookings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/get-error-message';
import { ErrorAlert } from '../../components/error-alert';
import { FactList } from '../../components/fact-list';

export function FareSummary({ quoteQuery }: { quoteQuery: UseQueryResult<StaffQuote> }): ReactElement {
  const { data: quote, error, isEnabled } = quoteQuery;
  if (!quote && error) return <ErrorAlert message={getErrorMessage(error)} />;
  if (!quote)
    return <Text c="dimmed">{isEnabled ? 'Working out the fare…' : 'Fill in the trip to see its fare.'}</Text>;

  const carFacts = quote.cars.map(({ seatCount, farePesewas }, index) => ({
    label: `Car ${index + 1} · ${formatCount(seatCount, 'seat')}`,
    value: formatCedis(farePesewas),
  }));
  return (
    <>
      {carFacts.length > 1 && <FactList facts={carFacts} />}
      <Group justify="space-between" role="status">
        <Text fw={600}>To pay in cash</Text>
        <Text fz={22} fw={700}>
          {formatCedis(quote.farePesewas)}
        </Text>
      </Group>
    </>
  );
}
