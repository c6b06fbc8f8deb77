import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { offerBookingToDriver, rematchBooking, startTrip } from '../features/booking-management/dispatch-booking.ts';
import { cancelAnyBooking, completeTrip } from '../features/booking-management/end-booking.ts';
import type { BookingActionRequest } from '../features/booking-management/record-booking-action.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { getBooking } from '../features/booking-records/queries.ts';
import { listDispatchedBookings } from '../features/reports/booking-queries.ts';
import { resolveReference } from '../features/support/resolve-reference.ts';
import { addBookingCommand } from './add-booking-command.ts';
import { addFareCommands } from './fare-commands.ts';
import { formatContact } from './format-contact.ts';
import { formatTable } from './format-table.ts';
import { getAccount } from './get-account.ts';
import { parseAccountArgument } from './parse-arguments.ts';
import { printBooking } from './print-booking.ts';
import { createReferenceArgument } from './reference-argument.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printDispatchedBookings({ database, clock }: CoreContext): Promise<void> {
  const rows = (await listDispatchedBookings(database)).map((booking) => [
    booking.id,
    booking.supportReference,
    booking.status,
    formatDayAndTime(getPickupTime(booking), clock.now()),
    `${booking.pickup.name} to ${booking.dropOff.name}`,
    formatContact(booking.riderName, booking.riderPhone),
    formatContact(booking.driverName, booking.driverPhone),
  ]);
  console.log(formatTable(['Booking', 'Reference', 'Status', 'Booked for', 'Trip', 'Rider', 'Driver'], rows));
}

async function runEndCommand(context: CoreContext, request: BookingActionRequest): Promise<void> {
  await runInTransaction(context, (transaction) => cancelAnyBooking(transaction, request));
  console.log(`Booking ${request.bookingId} is cancelled.`);
}

async function runCompleteCommand(context: CoreContext, request: BookingActionRequest): Promise<void> {
  await runInTransaction(context, (transaction) => completeTrip(transaction, request));
  console.log(`Booking ${request.bookingId} is completed.`);
}

async function runStartCommand(context: CoreContext, request: BookingActionRequest): Promise<void> {
  await runInTransaction(context, (transaction) => startTrip(transaction, request));
  console.log(`The trip of booking ${request.bookingId} has started.`);
}

async function runRematchCommand(context: CoreContext, request: BookingActionRequest): Promise<void> {
  const { driverId } = await getBooking(context.database, request.bookingId);
  if (!driverId) throw new Error(`booking ${request.bookingId} has no driver`);

  await runInTransaction(context, (transaction) => rematchBooking(transaction, { ...request, driverId }));
  console.log(`Booking ${request.bookingId} is searching for another driver.`);
}

async function runOfferCommand(
  context: CoreContext,
  request: BookingActionRequest,
  options: { driver: string },
): Promise<void> {
  const { id: driverId, label } = await getAccount(context.database, options.driver);
  await runInTransaction(context, (transaction) => offerBookingToDriver(transaction, { ...request, driverId }));
  console.log(`Offered booking ${request.bookingId} to ${label}, who may decline it.`);
}

export function addBookingCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list the bookings in progress, longest running first')
    .action(() => runWithContext(printDispatchedBookings));

  group
    .command('show')
    .description("print any booking's people, money and timeline")
    .addArgument(createReferenceArgument('booking'))
    .action((booking: string) =>
      runWithContext(async (context) =>
        printBooking(context, await resolveReference(context.database, 'bookings', booking)),
      ),
    );

  addBookingCommand(group, runWithContext, 'offer', runOfferCommand)
    .description('offer a booking that is searching to one driver')
    .requiredOption('--driver <account>', 'sign-in email or mobile number', parseAccountArgument);
  addBookingCommand(group, runWithContext, 'rematch', runRematchCommand).description(
    'take a booking from its driver before the pickup, and search for another',
  );
  addBookingCommand(group, runWithContext, 'start', runStartCommand).description(
    'start the trip of a rider who cannot show their pickup code; the receipt says so',
  );
  addBookingCommand(group, runWithContext, 'end', runEndCommand).description(
    'cancel a stuck booking at no charge, and free its driver',
  );
  addBookingCommand(group, runWithContext, 'complete', runCompleteCommand).description(
    'complete a stuck trip and charge its fare; the rider must be aboard',
  );
  addFareCommands(group, runWithContext);
}
