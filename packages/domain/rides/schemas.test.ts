import { expect, test } from 'vitest';
import { rideServerMessageSchema } from './schemas.ts';

test('decodes the array of a position message', () => {
  const car = [7.41394, -0.36661, 90, Date.parse('2027-01-11T09:41:00.250Z'), 60];

  expect(rideServerMessageSchema.parse({ type: 'position', car })).toEqual({
    type: 'position',
    car: {
      position: { lat: 7.41394, lng: -0.36661, headingDegrees: 90, reportedAt: '2027-01-11T09:41:00.250Z' },
      etaSeconds: 60,
    },
  });
});
