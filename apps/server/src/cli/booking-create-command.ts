import type { Campus } from '@campus-ride/domain/campuses/schemas';
import {
  staffBookingRequestSchema,
  type StaffBooking,
  type StaffTrip,
} from '@campus-ride/domain/console/staff-bookings';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import { z } from 'zod';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { createNameKey } from '../features/campuses/match-stops.ts';
import { createStaffBooking } from '../features/staff-bookings/create-staff-booking.ts';
import { createAuditReasonOption, getCliActor } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { createIdOption } from './money-options.ts';
import { parseCoordinatesArgument, parseNameArgument, parsePhoneArgument } from './parse-arguments.ts';
import { parsePickupTimeArgument } from './parse-time-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

interface CreateOptions {
  id: string;
  name: string;
  phone: string;
  from: string;
  offCampus?: Coordinates;
  to: string;
  seats: number;
  ownCar?: true;
  at?: Date;
  account: boolean;
  reason?: string;
}

function getStopId({ stops, name: campusName }: Campus, name: string): string {
  const stop = stops.find((candidate) => createNameKey(candidate.name) === createNameKey(name));
  if (!stop) throw new Error(`${campusName} has no stop named ${JSON.stringify(name)}`);
  return stop.id;
}

function buildTrip(campus: Campus, { from, offCampus, to, seats, ownCar, at }: CreateOptions): StaffTrip {
  return {
    pickup: offCampus
      ? { kind: 'offCampus', name: from, ...offCampus }
      : { kind: 'stop', stopId: getStopId(campus, from) },
    dropOffStopId: getStopId(campus, to),
    seatCount: seats,
    isShared: !ownCar,
    scheduledFor: at?.toISOString() ?? null,
  };
}

function printStaffBooking({ passengerName, hasAccount, pickup, dropOff, scheduledFor, cars }: StaffBooking): void {
  const passenger = `${passengerName} (${hasAccount ? 'on their account' : 'no account'})`;
  const time = scheduledFor ? formatDateAndTime(scheduledFor) : 'now';
  const rows = cars.map((car) => [
    car.bookingId,
    car.supportReference,
    String(car.seatCount),
    formatCedis(car.farePesewas),
  ]);
  console.log(`Booked ${passenger} from ${pickup.name} to ${dropOff.name}, ${time}.`);
  console.log(formatTable(['Booking', 'Reference', 'Seats', 'Cash'], rows));
}

async function runCreateCommand(context: CoreContext, campusSlug: string, options: CreateOptions): Promise<void> {
  const { id, name, phone, reason } = options;
  const campus = await getCampusBySlug(context.database, campusSlug);
  const { data: request, error } = staffBookingRequestSchema.safeParse({
    id,
    trip: buildTrip(campus, options),
    passenger: { name, phone },
    isAccountIgnored: !options.account,
  });
  if (error) throw new Error(z.prettifyError(error));

  const booking = await runInTransaction(context, (transaction) =>
    createStaffBooking(transaction, { ...request, campusId: campus.id, actor: getCliActor(), reason }),
  );
  printStaffBooking(booking);
}

export function addBookingCreateCommand(group: Command, runWithContext: RunWithContext): void {
  group
    .command('create')
    .description('book a cash ride for a caller, or for an off-campus group')
    .argument('<slug>', 'the campus')
    .requiredOption('--name <name>', "the passenger's name", parseNameArgument)
    .requiredOption('--phone <number>', "the passenger's mobile number", parsePhoneArgument)
    .requiredOption('--from <name>', 'a stop, or with --off-campus, the name that the driver sees')
    .option(
      '--off-campus <point>',
      'the "latitude, longitude" of a pickup outside the boundary',
      parseCoordinatesArgument,
    )
    .requiredOption('--to <name>', 'a stop')
    .option('--seats <count>', 'an off-campus group is divided among cars', Number, 1)
    .option('--own-car', 'do not share a ride on campus')
    .option('--at <time>', '"YYYY-MM-DD HH:mm" in Ghana time (default: now)', parsePickupTimeArgument)
    .option('--no-account', 'ignore an account that has the number')
    .addOption(createAuditReasonOption())
    .addOption(createIdOption('a repeat with the same id books no more cars'))
    .action((campusSlug: string, options: CreateOptions) =>
      runWithContext((context) => runCreateCommand(context, campusSlug, options)),
    );
}
