import type { StaffBooking } from '@campus-ride/domain/console/staff-bookings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import { Box, Button, Group, Text } from '@mantine/core';
import { CarFront } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { FactList } from '../../components/fact-list';
import { ListRow, RowList } from '../../components/list-row';
import { Section } from '../../components/section';
import { ToneIcon } from '../../components/tone-icon';

interface BookingConfirmationProps {
  booking: StaffBooking;
  onBookAnother: () => void;
}

function describeNextStep({ hasAccount, cars }: StaffBooking): string {
  if (!hasAccount) return 'When a driver accepts, we’ll text them the car, its pickup code and a link to track it.';
  if (cars.length === 1) return 'The ride and its pickup code are in their app.';
  return 'Car 1 is in their app. We’ll text them each other car and its pickup code when a driver accepts.';
}

export function BookingConfirmation({ booking, onBookAnother }: BookingConfirmationProps): ReactElement {
  const { passengerName, pickup, dropOff, scheduledFor, cars } = booking;
  const facts = [
    { label: 'From', value: pickup.name },
    { label: 'To', value: dropOff.name },
    { label: 'When', value: scheduledFor ? formatDateAndTime(scheduledFor) : 'Now' },
  ];

  return (
    <Box maw={560}>
      <Section title={`Booked for ${passengerName}`}>
        <FactList facts={facts} />
        <RowList label="Cars">
          {cars.map(({ bookingId, supportReference, seatCount, farePesewas }, index) => (
            <ListRow
              key={bookingId}
              leading={<ToneIcon icon={CarFront} tone="primary" />}
              title={`Car ${index + 1} · ${supportReference}`}
              subtitle={`${formatCount(seatCount, 'seat')} · ${formatCedis(farePesewas)} in cash`}
              path={`/rides/${bookingId}`}
            />
          ))}
        </RowList>
        <Text c="dimmed" role="alert">
          {describeNextStep(booking)}
        </Text>
        <Group gap="xs">
          <Button onClick={onBookAnother}>Book another</Button>
          <Button component={Link} to="/" variant="default">
            Go to Live
          </Button>
        </Group>
      </Section>
    </Box>
  );
}
