import { Command } from 'commander';
import { addAnnouncementCommands } from './announcement-commands.ts';
import { addAuditCommands } from './audit-commands.ts';
import { addBookingCommands } from './booking-commands.ts';
import { addBookingCreateCommand } from './booking-create-command.ts';
import { addCampusCommands } from './campus-commands.ts';
import { addClosureCommands } from './closure-commands.ts';
import { addDebtCommands } from './debt-commands.ts';
import { addDriverCommands } from './driver-commands.ts';
import { addIncidentCommands } from './incident-commands.ts';
import { addLedgerCommands } from './ledger-commands.ts';
import { addPassCommands } from './pass-commands.ts';
import { addPaymentCommands } from './payment-commands.ts';
import { addPayoutCommands } from './payout-commands.ts';
import { addRefundCommands } from './refund-commands.ts';
import { addReportCommands } from './report-commands.ts';
import { addRoadClosureCommands } from './road-closure-commands.ts';
import { addRouteCommands } from './route-commands.ts';
import type { RunWithContext } from './run-with-context.ts';
import { addServiceSettingsCommands } from './service-settings-commands.ts';
import { addSosCommands } from './sos-commands.ts';
import { addStaffCommands } from './staff-commands.ts';
import { addStatementCommands } from './statement-commands.ts';
import { addUserCommands } from './user-commands.ts';

export function buildProgram(runWithContext: RunWithContext): Command {
  const program = new Command('npm run operator --').description('Operates Campus Ride.').exitOverride();

  const campusGroup = program.command('campus').description('import campuses, and set their hours and capacity');
  addCampusCommands(campusGroup, runWithContext);
  addServiceSettingsCommands(campusGroup, runWithContext);
  addClosureCommands(program.command('closure').description('close a campus for a period'), runWithContext);
  addAnnouncementCommands(program.command('announcement').description('show messages in the apps'), runWithContext);
  addRoadClosureCommands(program.command('road-closure').description('close a road for a period'), runWithContext);
  addRouteCommands(program.command('route').description('route on a map file'));

  const driverGroup = program.command('driver').description('register, suspend and pay drivers');
  addDriverCommands(driverGroup, runWithContext);
  addStatementCommands(driverGroup, runWithContext);

  const bookingGroup = program.command('booking').description('create, find, end and refund bookings');
  addBookingCreateCommand(bookingGroup, runWithContext);
  addBookingCommands(bookingGroup, runWithContext);

  addUserCommands(
    program.command('user').description('find, credit and suspend accounts, and reset their sign-in details'),
    runWithContext,
  );
  addLedgerCommands(program.command('ledger').description('audit the ledger'), runWithContext);
  addPayoutCommands(program.command('payout').description("list and pay drivers' balances"), runWithContext);
  addPaymentCommands(program.command('payment').description('find and credit mobile money payments'), runWithContext);
  addPassCommands(program.command('pass').description('refund passes'), runWithContext);
  addDebtCommands(program.command('debt').description("list and resolve riders' debts"), runWithContext);
  addRefundCommands(program.command('refund').description('list and settle refunds due'), runWithContext);
  addReportCommands(program.command('report').description('print daily figures and problem reports'), runWithContext);
  addIncidentCommands(program.command('incident').description('handle SOS events and reports'), runWithContext);
  addSosCommands(program.command('sos').description('read the SOS log'), runWithContext);
  addStaffCommands(program.command('staff').description('give and end access to the console'), runWithContext);
  addAuditCommands(program.command('audit').description('read the audit log'), runWithContext);
  return program;
}
