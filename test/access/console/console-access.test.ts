import { describe, expect } from 'vitest';
import { listPrivateValues, test, type Scenario } from '../scenario.ts';
import { sendRouteRequest } from '../send-route-request.ts';
import type { ConsoleRow, ConsoleRule } from './console-row.ts';
import { CONSOLE_TABLE } from './console-table.ts';

const NON_STAFF_RESULTS = {
  anonymous: 'UNAUTHENTICATED',
  owner: 'UNAUTHENTICATED',
  driver: 'UNAUTHENTICATED',
  removedAdmin: 'UNAUTHENTICATED',
  expiredAdmin: 'UNAUTHENTICATED',
};

/** Each key is a caller in the scenario. The callers that may change a record are last. */
const EXPECTED_RESULTS: Record<ConsoleRule, Record<string, string>> = {
  public: { anonymous: 'allowed', admin: 'allowed' },
  anyStaff: { ...NON_STAFF_RESULTS, otherCampusAdmin: 'allowed', dispatcher: 'allowed', admin: 'allowed' },
  dispatcher: { ...NON_STAFF_RESULTS, otherCampusAdmin: 'NOT_FOUND', dispatcher: 'allowed', admin: 'allowed' },
  admin: { ...NON_STAFF_RESULTS, otherCampusAdmin: 'NOT_FOUND', dispatcher: 'ADMIN_REQUIRED', admin: 'allowed' },
};

// INVALID_REQUEST would mean that the row's input never reached the access check.
const REFUSAL_PATTERN = /^\{"code":"(UNAUTHENTICATED|ADMIN_REQUIRED|NOT_FOUND|INVALID_REQUEST|INTERNAL_ERROR)"/;

/** Codes, tokens, pin labels and SMS bodies, which no response to staff may contain. */
async function listSecrets({ app, pin, payment, owner, driver }: Scenario) {
  const { database } = app.context;
  const bookings = await database.selectFrom('bookings').select('pickupCode').execute();
  const smsTexts = app.context.smsSender.messages.map(({ text }) => text);
  const trackingLinks = await database.selectFrom('trackingLinks').select('token').execute();
  const linkTokens = [payment.pageUrl, ...smsTexts].flatMap((text) => text.match(/(?<=\/)[\w-]{20,}/g) ?? []);
  return [
    pin.label,
    owner.sessionToken,
    driver.sessionToken,
    ...bookings.map(({ pickupCode }) => `"${pickupCode}"`),
    ...trackingLinks.map(({ token }) => token),
    ...linkTokens,
    ...smsTexts,
  ];
}

async function callRoute(row: ConsoleRow, scenario: Scenario, callerName: string, secrets: string[]) {
  const { body } = await sendRouteRequest(scenario, row, scenario[callerName] ?? null);
  const hiddenValues = callerName === 'otherCampusAdmin' ? [...secrets, ...listPrivateValues(scenario)] : secrets;
  const leakedValue = hiddenValues.find((value) => body.includes(value));
  return REFUSAL_PATTERN.exec(body)?.[1] ?? (leakedValue ? `leaked ${leakedValue}` : 'allowed');
}

describe('console routes', () => {
  test.for(CONSOLE_TABLE)('%s enforces the %s rule', async (row, { scenario }) => {
    const expected = EXPECTED_RESULTS[row[1]];
    const secrets = await listSecrets(scenario);
    const results = {};

    for (const callerName of Object.keys(expected)) {
      results[callerName] = await callRoute(row, scenario, callerName, secrets);
    }

    expect(results).toEqual(expected);
  });
});
