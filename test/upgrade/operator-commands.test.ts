import path from 'node:path';
import { createTestDirectory } from '@campus-ride/test-support/campus-directory';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createUpgradedApp, RELEASE } from '@campus-ride/test-support/upgraded-app';
import { signInTestUser } from '@campus-ride/test-support/users';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const CAMPUS_DIRECTORY = path.join(import.meta.dirname, 'release-1.0.0/campus');

// Rows of the dump that its manifest does not list.
const PAID_CASH_BOOKING_ID = 'c91315ec-9710-447e-a2dc-4d291df53ce1';
const OFF_DUTY_DRIVER_ID = '8f702201-5131-46e3-9570-3ac00759f8c6';
const REFUND_DUE_ID = '03f25411-210d-456a-a95a-3c2c5a54c9eb';

const STATEMENT_HEADER =
  'campus,driver_id,name,phone,trips,fares_ghs,cash_collected_ghs,cash_unconfirmed_ghs,wallet_fares_ghs,pass_fares_ghs,owed_ghs,flag';

// No test reads a record that another one changes.
let app: TestApp;

beforeAll(async () => {
  app = await createUpgradedApp();
});
afterAll(() => app.close());

/** Splits `commandLine` at spaces, except between double quotes. */
function runCommandLine(commandLine: string) {
  const commandArguments = commandLine.match(/"[^"]*"|\S+/g).map((argument) => argument.replaceAll('"', ''));
  return runOperatorCommand(app, commandArguments);
}

describe('a command line of release 1.0.0', () => {
  test.for([
    ['driver list', 'Kwame Mensah'],
    ['driver list --campus sample', 'Kwame Mensah'],
    ['driver suspend user13@example.edu.gh', 'Suspended Kofi Annor'],
    ['driver export-statement --from 2027-01-01 --to 2027-01-31', STATEMENT_HEADER],
    ['user suspend "055 000 0006"', 'Suspended Efua Quaye'],
    ['user reset-phone user11@example.edu.gh "020 765 4321"', 'now signs in with 020 765 4321'],
    ['user reset-email user12@example.edu.gh new@example.com', 'now signs in with new@example.com'],
    ['booking list', RELEASE.bookings.offered],
    [`booking end ${RELEASE.bookings.ofSilentDriver}`, 'is cancelled'],
    [`booking complete ${RELEASE.bookings.walletRide}`, 'is completed'],
    [`booking refund ${PAID_CASH_BOOKING_ID}`, 'Refunded GH₵8 to user'],
    ['report day', 'Tuesday 12 January 2027'],
    ['report day 2027-01-11', 'GH₵7'],
    ['report problems', 'The car went too fast.'],
    ['report problems --since 2027-01-01', 'The car went too fast.'],
    ['sos list', 'AS 1004-24'],
    ['sos list --since 2027-01-01', 'AS 1004-24'],
    ['ledger audit', 'Ledger audit passed.'],
  ])('runs: %s', async ([commandLine, expectedOutput]) => {
    expect(await runCommandLine(commandLine)).toContain(expectedOutput);
  });

  test('adds a driver', async () => {
    const output = await runCommandLine(
      'driver add --name "Kojo Antwi" --email kojo@example.com --phone "027 123 4567" --vehicle "Toyota Vitz" --colour White --plate "GR 2207-25" --campus sample',
    );

    expect(output).toBe('Registered Kojo Antwi at Sample Campus. They sign in with kojo@example.com and 027 123 4567.');
  });

  test('reinstates an account', async () => {
    await runCommandLine('user suspend user14@example.edu.gh');

    expect(await runCommandLine('user reinstate user14@example.edu.gh')).toContain('Reinstated Kweku Baah');
  });

  test('confirms the cash of a completed trip', async () => {
    await runCommandLine(`booking complete ${RELEASE.bookings.cashRide}`);

    expect(await runCommandLine(`booking confirm-cash ${RELEASE.bookings.cashRide}`)).toContain('Recorded GH₵14');
  });

  test('marks a listed refund as paid', async () => {
    expect(await runCommandLine('refund list')).toContain(REFUND_DUE_ID);

    expect(await runCommandLine(`refund mark-paid ${REFUND_DUE_ID}`)).toContain('of GH₵15 as paid');
  });

  test('marks a deleted driver as paid', async () => {
    await deleteTestAccount(await signInTestUser(app, { id: OFF_DUTY_DRIVER_ID }));

    const output = await runCommandLine(`driver mark-paid ${OFF_DUTY_DRIVER_ID}`);

    expect(output).toBe(`Marked driver ${OFF_DUTY_DRIVER_ID} as paid.`);
  });
});

describe('a campus directory of release 1.0.0', () => {
  test('passes the check', async () => {
    const output = await runOperatorCommand(null, ['campus', 'check', CAMPUS_DIRECTORY]);

    expect(output).toContain('Sample Campus (sample) is valid. Stops: 5.');
  });

  test('changes nothing when it is imported again', async () => {
    const output = await runOperatorCommand(app, ['campus', 'import', CAMPUS_DIRECTORY]);

    expect(output).toBe('No changes.\nImported Sample Campus as version 2 (live). Stops: 5.');
  });

  test('has a map that "route calculate" reads', async () => {
    const pairsCsv = 'from_lat,from_lng,to_lat,to_lng\n7.41332,-0.368875,7.413945,-0.366614';
    const pairsPath = path.join(await createTestDirectory({ 'pairs.csv': pairsCsv }), 'pairs.csv');
    const mapPath = path.join(CAMPUS_DIRECTORY, 'map.osm');

    const output = await runOperatorCommand(null, ['route', 'calculate', mapPath, pairsPath]);

    expect(Number(output)).toBeCloseTo(259, 0);
  });
});
