import { expect, test } from 'vitest';
import type { Stop } from '../campuses/schemas.ts';
import { describePosition } from './describe-position.ts';
import { composeSafeSms, composeSosDetailsSms, listSosDetailLines } from './sos-sms.ts';

const SENDER = { name: 'Ama Owusu', phone: '+233241234567' };

const greatHall: Stop = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Great Hall',
  category: 'academic',
  roadName: 'Library Road',
  lat: 5.65,
  lng: -0.19,
};

test('describes a position by the nearest stop', () => {
  expect(describePosition([greatHall], { lat: 5.651, lng: -0.19 })).toBe('Near Great Hall, Library Road');
});

test('names no stop for a position a kilometre from the nearest', () => {
  expect(describePosition([greatHall], { lat: 5.66, lng: -0.19 })).toBeNull();
});

test('composes an SMS with the ride details', () => {
  const text = composeSosDetailsSms(SENDER, {
    triggeredAt: '2027-01-04T09:47:00.000Z',
    position: { lat: 5.651, lng: -0.19 },
    details: {
      locationName: 'Near Great Hall, Library Road',
      car: { driverName: 'Kwame Mensah', vehicle: 'White Toyota Vitz', plate: 'AS 4821-24' },
      trip: { pickupName: 'Unity Hall', dropOffName: 'Main Library' },
    },
  });

  expect(text.split('\n')).toEqual([
    'SOS from Ama Owusu on Campus Ride, 4 Jan 9:47 am.',
    'Near Great Hall, Library Road.',
    'Car: White Toyota Vitz, AS 4821-24, driver Kwame Mensah.',
    'Trip: Unity Hall to Main Library.',
    'Map: https://maps.google.com/?q=5.65100,-0.19000',
    "Can't reach them? Call 112.",
  ]);
});

test('omits the details that are unknown', () => {
  const text = composeSosDetailsSms(SENDER, {
    triggeredAt: '2027-01-04T21:05:00.000Z',
    position: null,
    details: { locationName: null, car: null, trip: null },
  });

  expect(text).toBe("SOS from Ama Owusu on Campus Ride, 4 Jan 9:05 pm.\nCan't reach them? Call 112.");
});

test('omits the name of a driver that an SMS cannot carry', () => {
  const car = { driverName: '王伟', vehicle: 'White Toyota Vitz', plate: 'AS 4821-24' };

  expect(listSosDetailLines({ locationName: null, car, trip: null }, null)).toEqual([
    'Car: White Toyota Vitz, AS 4821-24.',
  ]);
});

test('identifies the sender of "I’m safe" by phone number if an SMS cannot carry their name', () => {
  expect(composeSafeSms({ ...SENDER, name: '王伟' })).toMatch(/^024 123 4567 says/);
});
