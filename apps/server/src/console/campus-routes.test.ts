import { randomUUID } from 'node:crypto';
import {
  addAnnouncementEndpoint,
  addClosureEndpoint,
  endRoadClosureEndpoint,
  getCampusCalendarEndpoint,
  previewClosureEndpoint,
  removeAnnouncementEndpoint,
  removeClosureEndpoint,
} from '@campus-ride/domain/console/campus-calendar';
import { getCampusConfigEndpoint, removeStopEndpoint } from '@campus-ride/domain/console/campus-settings';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import {
  EDIT_REASON as reason,
  editTestCampus,
  findTestStop,
  saveTestStop,
} from '@campus-ride/test-support/campus-edits';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { closeTestRoad, FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { addTestAnnouncement, addTestClosure } from '@campus-ride/test-support/service-calendar';
import { completeEmailStep, signInThroughApi } from '@campus-ride/test-support/sign-in';
import { createTestStaff, listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

const FARES = { sharedSolo: 900, sharedParty2to3: 1200, ownCar: 1400, discounted: 700 };
const CLOSURE = { startsAt: '2027-01-11T12:00:00.000Z', endsAt: '2027-01-11T18:00:00.000Z', message: 'Graduation' };

async function requestAsAdmin(app: TestApp, endpoint, { campusId = app.campusId, id, body } = {}) {
  const { api } = await createTestStaff(app, { campusIds: [campusId] });
  return api.request(endpoint, { params: { campusId, id }, body });
}

describe('a settings edit', () => {
  test('prices later bookings', async ({ app }) => {
    await editTestCampus(app, { faresPesewas: { short: FARES, long: FARES } });

    expect((await requestTestRide(app)).booking.farePesewas).toBe(900);
  });

  test.for([
    { name: 'North Campus', live: false },
    { commissionPercent: 12.5, passSeatEarningsPesewas: { short: 600, long: null } },
    { passProducts: [{ slug: 'pass-14', kind: 'pass', dayCount: 14, pricePesewas: 17_000 }] },
    { serviceHours: [{ weekday: 1, opensAt: '06:00', closesAt: '22:00' }], pickupCapacity: 40 },
    { onCall: [{ name: 'Efua', phone: '+233241234567' }] },
  ])('changes only %j', async (edit, { app }) => {
    const config = await requestAsAdmin(app, getCampusConfigEndpoint);

    await editTestCampus(app, edit);

    expect(await requestAsAdmin(app, getCampusConfigEndpoint)).toEqual({ ...config, ...edit });
  });

  test('is audited with each value that is not personal', async ({ app }) => {
    await editTestCampus(app, { commissionPercent: 15, onCall: [{ name: 'Efua', phone: '+233241234567' }] });

    expect(await listTestAuditEntries(app)).toMatchObject([
      { action: 'campus.edit', reason, details: { commission: '0% → 15%', 'on-call list': 'changed' } },
    ]);
  });

  test('lists the bookings outside new hours', async ({ app }) => {
    const { booking } = await requestTestRide(app, { leadTimeMs: 5 * HOUR_MS });

    const { bookings } = await editTestCampus(app, {
      serviceHours: [{ weekday: 1, opensAt: '06:00', closesAt: '12:00' }],
    });

    expect(bookings).toMatchObject([{ id: booking.id }]);
  });
});

describe('allowed email domains', () => {
  const RESTRICTION = { allowedEmailDomains: ['@UG.edu.gh'] };
  const selectCampus = (rider, campusId) => rider.api.request(updateProfileEndpoint, { body: { campusId } });

  test.for(['ama@gmail.com', 'ama@notug.edu.gh'])('refuse a sign-up with %s', async (email, { app }) => {
    await editTestCampus(app, RESTRICTION);

    await expect(completeEmailStep(app, email)).rejects.toMatchObject({ code: 'EMAIL_DOMAIN_NOT_ALLOWED' });
  });

  test.for(['ama@ug.edu.gh', 'ama@st.ug.edu.gh'])('accept a sign-up with %s', async (email, { app }) => {
    await editTestCampus(app, RESTRICTION);

    expect(await completeEmailStep(app, email)).toMatchObject({ phoneSuffix: null });
  });

  test('do not apply to an existing account', async ({ app }) => {
    const rider = await createTestRider(app);
    await editTestCampus(app, RESTRICTION);

    expect((await signInThroughApi(app, rider)).profile.id).toBe(rider.id);
  });

  test('refuse a rider who chooses the campus for the first time', async ({ app }) => {
    await editTestCampus(app, RESTRICTION);

    await expect(selectCampus(await createTestRider(app, { campusId: null }), app.campusId)).rejects.toMatchObject({
      code: 'CAMPUS_EMAIL_REQUIRED',
    });
  });

  test.for([
    ['a booking', createTestBooking],
    ['a routine', saveTestRoutine],
  ] as const)("refuse %s from another campus's rider", async ([, sendRequest], { app }) => {
    const rider = await createTestRider(app, { campusId: await importTestCampus(app, { slug: 'north' }) });
    await editTestCampus(app, RESTRICTION);

    await expect(sendRequest(app, rider)).rejects.toMatchObject({ code: 'CAMPUS_EMAIL_REQUIRED' });
  });

  test('accept the first booking of a rider who had already chosen the campus', async ({ app }) => {
    const rider = await createTestRider(app);
    await editTestCampus(app, RESTRICTION);

    expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
  });

  test('let an earlier rider return to the campus', async ({ app }) => {
    const { rider } = await requestTestRide(app);
    await selectCampus(rider, await importTestCampus(app, { slug: 'north' }));
    await editTestCampus(app, RESTRICTION);

    expect(await selectCampus(rider, app.campusId)).toMatchObject({ campusId: app.campusId });
  });

  test('let a refused rider sign up again with the same phone number', async ({ app }) => {
    await importTestCampus(app, { slug: 'north' });
    await editTestCampus(app, RESTRICTION);
    await signInThroughApi(app, { email: 'ama@gmail.com', phone: '+233241234567' });
    await advanceClock(app, MINUTE_MS);

    const { profile } = await signInThroughApi(app, { email: 'ama@ug.edu.gh', phone: '+233241234567' });

    expect(profile.email).toBe('ama@ug.edu.gh');
  });
});

describe('a stop', () => {
  test('is added with its aliases', async ({ app }) => {
    await saveTestStop(app, 'Unity Annex', { aliases: ['Annex'] });

    expect(await findTestStop(app, 'Unity Annex')).toMatchObject({ aliases: ['Annex'], lat: 7.414193 });
  });

  test('keeps its id when it is renamed', async ({ app }) => {
    const { id } = await findTestStop(app, 'Unity Hall');

    await saveTestStop(app, 'Unity Hall', { name: 'Unity Court' });

    expect(await findTestStop(app, 'Unity Court')).toMatchObject({ id });
  });

  test('regains its id when it is added again after removal', async ({ app }) => {
    const { id } = await findTestStop(app, 'Unity Hall');
    await requestAsAdmin(app, removeStopEndpoint, { id, body: { reason } });

    await saveTestStop(app, 'Unity Hall');

    expect(await findTestStop(app, 'Unity Hall')).toMatchObject({ id, category: 'other' });
  });

  test.for([
    [{ name: 'main library' }, 'STOP_NAME_IN_USE'],
    [{ lat: 5.65, lng: -0.19 }, 'PIN_OFF_CAMPUS'],
  ])('cannot take %j', async ([changes, code], { app }) => {
    await expect(saveTestStop(app, 'Unity Hall', changes)).rejects.toMatchObject({ code });
  });

  test('of another campus cannot be edited', async ({ app }) => {
    const { stopId } = await getTestStop(app, 'Unity Hall', await importTestCampus(app, { slug: 'north' }));

    await expect(saveTestStop(app, 'Unity Annex', { id: stopId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test('a closure previews the bookings that it would cancel', async ({ app }) => {
  const { booking } = await requestTestRide(app, { leadTimeMs: 3 * HOUR_MS });

  expect(await requestAsAdmin(app, previewClosureEndpoint, { body: CLOSURE })).toMatchObject({
    bookings: [{ id: booking.id, pickupName: 'Unity Hall' }],
  });
});

test('a closure is audited with its cancellations', async ({ app }) => {
  await requestTestRide(app, { leadTimeMs: 3 * HOUR_MS });

  await requestAsAdmin(app, addClosureEndpoint, { body: { ...CLOSURE, id: randomUUID(), reason } });

  expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'closure.add', details: { cancelledBookings: 1 } }]);
});

test('a repeated announcement is posted once', async ({ app }) => {
  const body = { ...CLOSURE, id: randomUUID(), audience: 'riders', isPushed: false, reason };

  await requestAsAdmin(app, addAnnouncementEndpoint, { body });
  await requestAsAdmin(app, addAnnouncementEndpoint, { body });

  expect((await requestAsAdmin(app, getCampusCalendarEndpoint)).announcements).toMatchObject([
    { message: 'Graduation' },
  ]);
});

test('a repeated announcement with another message is refused', async ({ app }) => {
  const body = { ...CLOSURE, id: randomUUID(), audience: 'riders', isPushed: false, reason };
  await requestAsAdmin(app, addAnnouncementEndpoint, { body });

  const result = requestAsAdmin(app, addAnnouncementEndpoint, { body: { ...body, message: 'Matriculation' } });

  await expect(result).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

describe.for([
  ['closures', removeClosureEndpoint, (app) => addTestClosure(app, CLOSURE.startsAt, CLOSURE.endsAt)],
  ['roadClosures', endRoadClosureEndpoint, (app) => closeTestRoad(app, FARM_STRETCH)],
  ['announcements', removeAnnouncementEndpoint, addTestAnnouncement],
])('one of the %s', ([listName, endpoint, addRecord]) => {
  async function removeRecordAsAdminOf(app: TestApp, campusId: string) {
    await addRecord(app);
    const [{ id }] = (await requestAsAdmin(app, getCampusCalendarEndpoint))[listName];
    await requestAsAdmin(app, endpoint, { campusId, id, body: { reason } });
    return (await requestAsAdmin(app, getCampusCalendarEndpoint))[listName];
  }

  test("is removed by its campus's admin", async ({ app }) => {
    expect(await removeRecordAsAdminOf(app, app.campusId)).toEqual([]);
  });

  test("is not removed by another campus's admin", async ({ app }) => {
    expect(await removeRecordAsAdminOf(app, await importTestCampus(app, { slug: 'north' }))).toHaveLength(1);
  });
});
