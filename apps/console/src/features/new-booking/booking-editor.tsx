import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import {
  createStaffBookingEndpoint,
  quoteStaffTripEndpoint,
  type StaffBooking,
} from '@campus-ride/domain/console/staff-bookings';
import { Box, Button, Flex, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { FormErrors } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { ErrorAlert } from '../../components/error-alert';
import { Section } from '../../components/section';
import { useCampus } from '../../session/session-context';
import { buildTrip, useBookingForm, type BookingValues } from './booking-form';
import { BookingMap } from './booking-map';
import { FareSummary } from './fare-summary';
import { getBookingErrorMessage } from './get-booking-error-message';
import { PassengerSection } from './passenger-section';
import { TripSection } from './trip-section';

export function BookingEditor({ onBooked }: { onBooked: (booking: StaffBooking) => void }): ReactElement {
  const campus = useCampus();
  const params = { campusId: campus.id };
  const form = useBookingForm(campus);
  // Every attempt sends the same id, so one whose response was lost is not booked twice.
  const [requestId, setRequestId] = useState(() => crypto.randomUUID());
  const trip = buildTrip(form.values);
  const quoteQuery = useApiQuery(quoteStaffTripEndpoint, trip && { params, body: trip });
  const quote = quoteQuery.data;
  const createBooking = useApiMutation(createStaffBookingEndpoint);

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'ID_CONFLICT')) setRequestId(crypto.randomUUID());
  }

  function focusFirstError(errors: FormErrors): void {
    const [fieldName] = Object.keys(errors);
    if (fieldName) form.getInputNode(fieldName)?.focus();
  }

  function submitBooking({ name, phone, isAccountIgnored, reason }: BookingValues): void {
    if (!trip) return;
    // Nothing is booked at a fare that the dispatcher has not seen.
    if (!quote) return void quoteQuery.refetch();

    const body = {
      id: requestId,
      trip,
      passenger: { name, phone },
      isAccountIgnored,
      reason,
      expectedFarePesewas: quote.farePesewas,
    };
    createBooking.mutate({ params, body }, { onSuccess: onBooked, onError: handleError });
  }

  return (
    <Flex direction={{ base: 'column', lg: 'row' }} gap="md" flex={1}>
      <Box component="form" noValidate w={{ lg: 480 }} onSubmit={form.onSubmit(submitBooking, focusFirstError)}>
        <Stack>
          <PassengerSection form={form} />
          <TripSection form={form} />
          <Section>
            <FareSummary quoteQuery={quoteQuery} />
            {createBooking.error && <ErrorAlert message={getBookingErrorMessage(createBooking.error)} />}
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
              <TextInput label="Reason, for the audit log" autoComplete="off" {...form.getInputProps('reason')} />
              <Button type="submit" mt="auto" loading={createBooking.isPending}>
                {quote && quote.cars.length > 1 ? `Book ${quote.cars.length} cars` : 'Book the ride'}
              </Button>
            </SimpleGrid>
          </Section>
        </Stack>
      </Box>
      <Box flex={{ lg: 1 }} miw={0}>
        <BookingMap form={form} routePolyline={quote?.routePolyline} />
      </Box>
    </Flex>
  );
}
