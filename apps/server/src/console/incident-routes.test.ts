import {
  acknowledgeIncidentEndpoint,
  addIncidentNoteEndpoint,
  getIncidentRecordEndpoint,
  getIncidentStatusEndpoint,
  listIncidentQueueEndpoint,
  replyToIncidentEndpoint,
  resolveIncidentEndpoint,
} from '@campus-ride/domain/console/incidents';
import { getTestStop } from '@campus-ride/test-support/bookings';
import { getLatestIncident, reportTestProblem } from '@campus-ride/test-support/incidents';
import { sendTestMessage } from '@campus-ride/test-support/messages';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createRideOnTrip, reportTestSos } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { expect } from 'vitest';

async function openSosIncident(app) {
  const ride = await createRideOnTrip(app);
  const { lat, lng } = await getTestStop(app, 'Night Market');
  const position = { lat, lng, reportedAt: app.context.clock.now().toISOString() };
  await reportTestSos(app, ride.rider, { bookingId: ride.booking.id, position });
  const { api } = await createTestStaff(app);
  return { ...ride, api, params: { id: (await getLatestIncident(app)).id } };
}

test('the status lists an SOS with its last position', async ({ app }) => {
  const { api } = await openSosIncident(app);

  const { urgentIncidents } = await api.request(getIncidentStatusEndpoint, {});

  expect(urgentIncidents).toMatchObject([
    {
      title: 'SOS from Ama Owusu',
      status: 'open',
      lastPosition: { description: expect.stringContaining('Near Night Market') },
    },
  ]);
});

test('the status omits a resolved incident', async ({ app }) => {
  const { api, params } = await openSosIncident(app);

  await api.request(resolveIncidentEndpoint, { params, body: { message: 'Security met you.' } });

  expect(await api.request(getIncidentStatusEndpoint, {})).toEqual({
    urgentIncidents: [],
    unresolvedCountByCampusId: {},
  });
});

test('the queue pages from an urgent incident to a newer report', async ({ app }) => {
  const { api, rider, booking } = await openSosIncident(app);
  await reportTestProblem(rider, booking, { category: 'lostItem' });
  const params = { campusId: app.campusId };

  const firstPage = await api.request(listIncidentQueueEndpoint, { params, querystring: { limit: 1 } });
  const secondPage = await api.request(listIncidentQueueEndpoint, {
    params,
    querystring: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { kindLabel: 'SOS' },
    { kindLabel: 'Problem report' },
  ]);
});

test("a record lists the incident's people", async ({ app }) => {
  const { api, params } = await openSosIncident(app);

  const { people } = await api.request(getIncidentRecordEndpoint, { params });

  expect(people.map(({ name }) => name).toSorted()).toEqual(['Ama Owusu', 'Kwame Mensah', 'Mum']);
});

test('a record names who acknowledged it', async ({ app }) => {
  const { api, params } = await openSosIncident(app);

  await api.request(acknowledgeIncidentEndpoint, { params });

  const { incident } = await api.request(getIncidentRecordEndpoint, { params });
  expect(incident).toMatchObject({ status: 'acknowledged', handlerName: 'Efua' });
});

test("a record's timeline runs from the booking to the latest note", async ({ app }) => {
  const { api, params } = await openSosIncident(app);

  await api.request(addIncidentNoteEndpoint, { params, body: { message: 'Spoke to Ama.' } });

  const { timeline } = await api.request(getIncidentRecordEndpoint, { params });
  expect([timeline[0], timeline.at(-1)]).toMatchObject([
    { title: 'Booked' },
    { title: 'Note from Efua', detail: 'Spoke to Ama.' },
  ]);
});

test("a record's timeline has the ride's messages", async ({ app }) => {
  const { api, params, driver, booking } = await openSosIncident(app);

  await sendTestMessage(app, driver, booking, { text: 'Short cut' });

  const { timeline } = await api.request(getIncidentRecordEndpoint, { params });
  expect(timeline).toContainEqual(
    expect.objectContaining({ title: 'Message from Kwame Mensah (driver)', detail: 'Short cut' }),
  );
});

test.for([replyToIncidentEndpoint, resolveIncidentEndpoint])(
  'a repeat of $url notifies the reporter once',
  async (endpoint, { app }) => {
    const { api, params, rider } = await openSosIncident(app);
    const body = { message: 'Security is with you.' };

    await api.request(endpoint, { params, body });
    await api.request(endpoint, { params, body });

    expect(await fetchNotifications(rider, 'incidentUpdate')).toMatchObject([{ body: 'Security is with you.' }]);
  },
);
