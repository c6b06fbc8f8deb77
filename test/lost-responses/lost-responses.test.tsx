import type { Endpoint } from '@campus-ride/domain/api/endpoint';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { screen, waitFor } from '@testing-library/react-native';
import { ACCOUNT_ROWS } from './account-rows';
import { BOOKING_ROWS } from './booking-rows';
import { DRIVER_ROWS } from './driver-rows';
import { listAppEndpoints } from './list-app-endpoints';
import type { LostResponseRow } from './lost-response-row';
import { MESSAGE_ROWS } from './message-rows';
import { MONEY_ROWS } from './money-rows';
import { SAFETY_ROWS } from './safety-rows';
import { SAVED_ITEM_ROWS } from './saved-item-rows';

const ROWS = [
  ...ACCOUNT_ROWS,
  ...BOOKING_ROWS,
  ...DRIVER_ROWS,
  ...MESSAGE_ROWS,
  ...MONEY_ROWS,
  ...SAFETY_ROWS,
  ...SAVED_ITEM_ROWS,
];

// These store nothing. They use POST to keep positions and phone numbers out of URLs.
const READ_ONLY_ROUTES = [
  'POST /api/invitees/look-up',
  'POST /api/locations/distances',
  'POST /api/locations/resolve',
  'POST /api/pickup-estimates',
  'POST /api/profile/data-export-link',
  'POST /api/quotes',
];

function formatRoute({ method, url }: Endpoint) {
  return `${method} ${url}`;
}

async function countStoredRows(app: TestApp, { table, where = {} }: LostResponseRow['expectedRows']) {
  const query = app.context.database.selectFrom(table).selectAll();
  return (await query.where((builder) => builder.and(where)).execute()).length;
}

test('the table has a row for each mutating endpoint that the apps call', () => {
  const expected = listAppEndpoints()
    .filter(({ method }) => method !== 'GET')
    .map(formatRoute);

  const routes = new Set([...ROWS.map(({ endpoint }) => formatRoute(endpoint)), ...READ_ONLY_ROUTES]);

  expect([...routes].sort()).toEqual(expected.sort());
});

// No data passes between the lost response and the repeat, so the app cannot learn the outcome in another way.
test.each(ROWS.map((row) => [formatRoute(row.endpoint), row]))(
  '%s can be repeated after its response is lost',
  async (route, { arrange, act, repeat = act, expectedText, removedText, expectedRows }) => {
    const context = await arrange();
    const { network } = context.device;
    network.areSocketsSilent = true;
    network.dropNextResponse(route, 'failing');
    await act(context);
    await waitFor(() => expect(network.droppedStatuses).toEqual([200]));
    await waitUntilAppIdle();

    network.restoringRequest = route;
    await repeat(context);
    await waitFor(() => expect(network.restoringRequest).toBeNull());
    await waitUntilAppIdle();

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    if (removedText) expect(screen.queryByText(removedText)).toBeNull();
    expect(await countStoredRows(context.app, expectedRows)).toBe(expectedRows.count);
  },
);
