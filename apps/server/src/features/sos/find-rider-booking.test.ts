import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import {
  acceptTestInvite,
  confirmTestRequote,
  createTestGroup,
  declineTestInvite,
} from '@campus-ride/test-support/groups';
import { fetchPageHtml, getTextedLink, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test("the SOS page of a member who withdrew omits the group's car", async ({ app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi, yaw } = await createTestGroup(app, organiser);
  await esi.api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
  await acceptTestInvite(esi);
  await reportTestSos(app, esi, { bookingId: booking.id });
  await declineTestInvite(esi);
  await acceptTestInvite(yaw);
  await confirmTestRequote(organiser, booking, 600);
  await startTestTrip(app, await createTestDriver(app, { plate: 'AS 4821-24' }), booking);

  const html = await fetchPageHtml(await getTextedLink(app, TRUSTED_CONTACT.phone));

  expect(html).toContain('No location yet');
  expect(html).not.toContain('AS 4821-24');
});
