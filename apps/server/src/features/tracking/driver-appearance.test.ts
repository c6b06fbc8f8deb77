import { getBookingDriverPhotoEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { revokeShareLinkEndpoint } from '@campus-ride/domain/tracking/endpoints';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { fetchPageHtml, shareTestRide } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { describe, expect } from 'vitest';

async function fetchPhotoDataUrl({ rider, booking }, photoId: string) {
  const request = { params: { id: booking.id }, querystring: { photoId } };
  return (await rider.api.request(getBookingDriverPhotoEndpoint, request)).dataUrl;
}

async function fetchPagePhotoUrl(pageUrl: string) {
  const [, photoPath] = /<img class="avatar" src="([^"]+)"/.exec(await fetchPageHtml(pageUrl));
  return new URL(photoPath, pageUrl);
}

describe('in the app', () => {
  test('returns the photo to the booking’s rider', async ({ app }) => {
    const ride = await createRideWithPhoto(app);

    expect(await fetchPhotoDataUrl(ride, ride.booking.driver.photoId)).toMatch(/^data:image\/webp;base64,/);
  });

  test('returns no photo for a booking that the driver has not accepted', async ({ app }) => {
    const { booking } = await createRideWithPhoto(app);

    expect(await fetchPhotoDataUrl(await createRequestedRide(app), booking.driver.photoId)).toBeNull();
  });
});

describe('on the tracking page', () => {
  test('serves the photo', async ({ app }) => {
    const { rider, booking } = await createRideWithPhoto(app);

    const response = await fetch(await fetchPagePhotoUrl(await shareTestRide(rider, booking)));

    expect(response.headers.get('content-type')).toBe('image/webp');
  });

  test('stops serving the photo when the link is revoked', async ({ app }) => {
    const { rider, booking } = await createRideWithPhoto(app);
    const photoUrl = await fetchPagePhotoUrl(await shareTestRide(rider, booking));

    await rider.api.request(revokeShareLinkEndpoint, { params: { id: booking.id } });

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('shows the initials of a driver without a photo', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toContain('>KM</span>');
  });

  test('draws the car in its colour', async ({ app }) => {
    const { rider, booking } = await createRideWithPhoto(app);

    expect(await fetchPageHtml(await shareTestRide(rider, booking))).toContain('fill="#CF2E26"');
  });
});
