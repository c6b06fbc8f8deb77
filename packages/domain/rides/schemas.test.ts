import { expect, test } from 'vitest';
import { rideServerMessageSchema } from './schemas.ts';

test('decodes the position array of a position message', () => {
  const position = [7.41394, -0.36661, 90, Date.parse('2027-01-11T09:41:00.250Z')];

  expect(rideServerMessageSchema.parse({ type: 'position', position, etaSeconds: 60 })).toEqual({
    type: 'position',
    position: { lat: 7.41394, lng: -0.36661, headingDegrees: 90, reportedAt: '2027-01-11T09:41:00.250Z' },
    etaSeconds: 60,
  });
});
