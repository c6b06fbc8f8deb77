import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import type { BookingActionRequest } from '../features/booking-management/record-booking-action.ts';
import { resolveReference } from '../features/support/resolve-reference.ts';
import { createAuditReasonOption, getCliActor } from './cli-request.ts';
import { createReferenceArgument } from './reference-argument.ts';
import type { RunWithContext } from './run-with-context.ts';

type BookingCommandHandler<Options> = (
  context: CoreContext,
  request: BookingActionRequest,
  options: Options,
) => Promise<void>;

/** Adds a command that changes the booking in its argument, and takes `--reason` for the audit log. */
export function addBookingCommand<Options>(
  group: Command,
  runWithContext: RunWithContext,
  name: string,
  runCommand: BookingCommandHandler<Options>,
): Command {
  return group
    .command(name)
    .addArgument(createReferenceArgument('booking'))
    .addOption(createAuditReasonOption())
    .action((booking: string, options: Options & { reason?: string }) =>
      runWithContext(async (context) => {
        const bookingId = await resolveReference(context.database, 'bookings', booking);
        await runCommand(context, { bookingId, actor: getCliActor(), reason: options.reason }, options);
      }),
    );
}
