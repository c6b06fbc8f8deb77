import { openTestSocket } from '@campus-ride/test-support/sockets';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { CONSOLE_TABLE } from './console/console-table.ts';
import { ROUTE_TABLE, SOCKET_TABLE } from './route-table.ts';
import { test } from './scenario.ts';
import { buildRowInput, buildRowPath, getPermittedUser, sendRouteRequest } from './send-route-request.ts';

const SEED = 20270111;
const RUNS_PER_FIELD = 15;
const NESTING_DEPTH = 1000;
const MAX_SOCKET_PATH_LENGTH = 105;

// prettier-ignore
const EXTREME_VALUES = [
  null, true, '', ' ', '\0', 'a\0b', '\ud83d', 'a'.repeat(5000), "'; --", '<b>', '__proto__', 'constructor',
  0, -1, 0.5, 90, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 1e-320,
  '0000-01-01', '9999-12-31', '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '24:00',
  '00000000-0000-0000-0000-000000000000', 'not-a-uuid',
  [], {}, Array(2000).fill(1), JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

const valueArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.noBias(fc.constantFrom(...EXTREME_VALUES)) },
  { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary' }) },
);

function listFieldPaths(value, parentPath = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...parentPath, key],
    ...listFieldPaths(child, [...parentPath, key]),
  ]);
}

function replaceField(value, [key, ...childPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaceField(value[key], childPath, replacement) });
}

/** Replaces one field of a valid input at a time, so that the value gets past the validation of the other fields. */
function assertForMutatedInputs(buildValidInput, assertResult) {
  const fieldPaths = listFieldPaths(buildValidInput());
  const property = fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, (fieldPath, value) =>
    assertResult(replaceField(buildValidInput(), fieldPath, value)),
  );
  return fc.assert(property, { seed: SEED, numRuns: fieldPaths.length * RUNS_PER_FIELD, endOnFailure: true });
}

test.for([...ROUTE_TABLE, ...CONSOLE_TABLE])('%s never responds with a server error', async (row, { scenario }) => {
  await assertForMutatedInputs(
    () => ({ query: { unknown: 1 }, ...buildRowInput(row, scenario) }),
    async (input) => {
      const response = await sendRouteRequest(scenario, row, getPermittedUser(row, scenario), input);
      expect(response.statusCode).toBeLessThan(500);
    },
  );
});

test.for(SOCKET_TABLE)('the socket at %s never closes with a server error', async (row, { scenario }) => {
  const messages = [
    { type: 'authenticate', token: scenario.owner.sessionToken },
    { type: 'callSignal', callId: scenario.call.id, signal: { type: 'offer', sdp: 'v=0' } },
  ];

  await assertForMutatedInputs(
    () => ({ ...buildRowInput(row, scenario), messages }),
    async (input) => {
      // A longer path is refused before the upgrade.
      fc.pre(buildRowPath(row, input).length <= MAX_SOCKET_PATH_LENGTH);
      const { socket, sendMessage, closeCode } = await openTestSocket(scenario.app, buildRowPath(row, input));
      for (const message of [input.messages].flat()) sendMessage(message);
      // Messages are handled in order, so this closes a socket that has accepted all of the others.
      socket.send('not JSON');
      expect(await closeCode).toBeGreaterThanOrEqual(4400);
    },
  );
});
