import { userInfo } from 'node:os';
import { incidentMessageSchema } from '@campus-ride/domain/incidents/schemas';
import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getIncidentByNumber } from '../features/incident-records/queries.ts';
import { handleIncident, type IncidentAction } from '../features/incidents/handle-incident.ts';
import { findReachableReporter } from '../features/incidents/notify-reporter.ts';
import { getCliActor } from './cli-request.ts';
import { parseDateArgument, parseNameArgument, parseTextArgument } from './parse-arguments.ts';
import { printIncident, printIncidentList } from './print-incidents.ts';
import type { RunWithContext } from './run-with-context.ts';

interface StaffOptions {
  by?: string;
}

function parseIncidentNumber(text: string): number {
  const { data: incidentNumber } = z
    .int32()
    .positive()
    .safeParse(Number(text.trim().replace(/^#/, '')));
  if (!incidentNumber) throw new InvalidArgumentError('Expected an incident number, as "incident list" shows it.');
  return incidentNumber;
}

function parseMessageArgument(text: string): string {
  return parseTextArgument(incidentMessageSchema, text);
}

function addActionCommand(group: Command, name: string, description: string): Command {
  return group
    .command(name)
    .description(description)
    .argument('<number>', 'as "incident list" shows it', parseIncidentNumber)
    .option('--by <name>', 'who is acting; defaults to your system user name', parseNameArgument);
}

function addActionCommands(group: Command, runWithContext: RunWithContext): void {
  function runStaffAction(
    incidentNumber: number,
    { by: staffName = userInfo().username }: StaffOptions,
    action: IncidentAction,
  ): Promise<{ hasReporter: boolean }> {
    return runWithContext(async (context) => {
      const incident = await getIncidentByNumber(context.database, incidentNumber);
      const request = { ...action, incidentId: incident.id, staffName };
      await runInTransaction(context, (transaction) => handleIncident(transaction, request, getCliActor()));
      return { hasReporter: (await findReachableReporter(context.database, incident)) !== undefined };
    });
  }

  addActionCommand(group, 'acknowledge', 'take an incident, which stops its SMS messages to the on-call list').action(
    async (incidentNumber: number, options: StaffOptions) => {
      await runStaffAction(incidentNumber, options, { type: 'acknowledge' });
      console.log(`Incident ${incidentNumber} is acknowledged.`);
    },
  );

  addActionCommand(group, 'note', 'add a note that only staff see')
    .argument('<message>', 'in quotes', parseMessageArgument)
    .action(async (incidentNumber: number, message: string, options: StaffOptions) => {
      await runStaffAction(incidentNumber, options, { type: 'note', message });
      console.log(`Added the note to incident ${incidentNumber}.`);
    });

  addActionCommand(group, 'reply', 'send the reporter a message')
    .argument('<message>', 'in quotes', parseMessageArgument)
    .action(async (incidentNumber: number, message: string, options: StaffOptions) => {
      await runStaffAction(incidentNumber, options, { type: 'reply', message });
      console.log('Sent the message to the reporter.');
    });

  addActionCommand(group, 'resolve', 'close an incident, and expire its links')
    .argument('<message>', 'in quotes; the reporter receives it', parseMessageArgument)
    .action(async (incidentNumber: number, message: string, options: StaffOptions) => {
      const { hasReporter } = await runStaffAction(incidentNumber, options, { type: 'resolve', message });
      const outcome = hasReporter ? 'Sent the message to the reporter.' : 'It has no reporter to tell.';
      console.log(`Incident ${incidentNumber} is resolved. ${outcome}`);
    });
}

export function addIncidentCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list the unresolved incidents, unacknowledged urgent ones first')
    .option('--campus <slug>', 'only this campus')
    .option('--since <date>', 'list every incident from this day (YYYY-MM-DD), resolved ones too', parseDateArgument)
    .action((options: { campus?: string; since?: Date }) =>
      runWithContext((context) => printIncidentList(context, options)),
    );

  group
    .command('show')
    .description("print an incident's people, last position and timeline")
    .argument('<number>', 'as "incident list" shows it', parseIncidentNumber)
    .action((incidentNumber: number) => runWithContext((context) => printIncident(context, incidentNumber)));

  addActionCommands(group, runWithContext);
}
