import { expect, test } from 'vitest';
import { applyPositionMessage } from './apply-position-message.ts';
import type { RidePositionMessage, RideView } from './schemas.ts';

const RIDE: RideView = {
  id: 'ride',
  bookingId: 'booking',
  version: 1,
  isSharing: false,
  precedingPickupCount: 0,
  precedingDropOffCount: 0,
  position: { lat: 1, lng: 1, headingDegrees: 0, reportedAt: '2027-01-11T09:41:00.000Z' },
  etaSeconds: 120,
  routePolyline: 'previous',
};

function createMessage(reportedAt: string): RidePositionMessage {
  return { type: 'position', car: { position: { lat: 2, lng: 2, headingDegrees: 90, reportedAt }, etaSeconds: 100 } };
}

test('keeps the route when the message has none', () => {
  expect(applyPositionMessage(RIDE, createMessage('2027-01-11T09:41:04.000Z'))).toMatchObject({
    position: { lat: 2 },
    etaSeconds: 100,
    routePolyline: 'previous',
  });
});

test('ignores a message that is older than the view', () => {
  expect(applyPositionMessage(RIDE, createMessage('2027-01-11T09:40:56.000Z'))).toBe(RIDE);
});
