import { describe, expect, test } from 'vitest';
import { findFirstBookableTime, findPickupTimeRefusal, listNearestFreeTimes } from './alternative-times.ts';
import { describeServiceHours } from './describe-service-hours.ts';
import { formatOpeningTime } from './format-opening-time.ts';
import { findClosingTime, getNextOpenTime } from './opening-times.ts';
import { serviceHoursRulesSchema } from './parse-service-hours.ts';
import { findPickupTimeError } from './pickup-time.ts';

/** `dayAndTime` is `DDTHH:mm` in January 2027, whose 11th is a Monday. */
function createTime(dayAndTime: string) {
  return new Date(`2027-01-${dayAndTime}Z`);
}

const NOW = createTime('11T09:41');
const AVAILABILITY = {
  serviceHours: serviceHoursRulesSchema.parse(['Mon-Fri 06:00-22:00', 'Sun 18:00-02:00']),
  closures: [{ id: '', startsAt: '2027-01-13T12:00:00Z', endsAt: '2027-01-14T23:00:00Z', message: 'Graduation' }],
  fullSlots: ['12T06:00', '12T07:30', '12T07:45'].map((time) => createTime(time).toISOString()),
};

describe('findClosingTime', () => {
  test.for([
    ['11T09:41', '11T22:00'],
    ['13T09:00', '13T12:00'],
    ['18T01:00', '18T02:00'],
  ])('after %s is %s', ([time, expected]) => {
    expect(findClosingTime(AVAILABILITY, createTime(time))).toEqual(createTime(expected));
  });

  test('is null for a campus that is always open', () => {
    expect(findClosingTime({ serviceHours: [], closures: [] }, NOW)).toBeNull();
  });
});

describe('findPickupTimeError', () => {
  test.for([
    ['11T10:01', 'PICKUP_TOO_SOON'],
    ['25T09:42', 'PICKUP_TOO_FAR_AHEAD'],
    ['11T21:59', null],
    ['11T22:00', 'SERVICE_CLOSED'],
    ['13T06:00', null],
    ['13T12:00', 'SERVICE_CLOSED'],
    ['16T12:00', 'SERVICE_CLOSED'],
    ['18T01:59', null],
    ['18T02:00', 'SERVICE_CLOSED'],
    ['12T07:29', null],
    ['12T07:59', 'PICKUP_TIME_FULL'],
    ['12T08:00', null],
  ] as const)('at %s returns %s', ([time, expected]) => {
    expect(findPickupTimeError(AVAILABILITY, createTime(time), NOW)).toBe(expected);
  });

  test('accepts any hour when no service hours are set', () => {
    expect(findPickupTimeError({ ...AVAILABILITY, serviceHours: [] }, createTime('12T03:00'), NOW)).toBeNull();
  });

  test('accepts a ride now in a full slot', () => {
    expect(findPickupTimeError(AVAILABILITY, null, createTime('12T07:30'))).toBeNull();
  });
});

test.for([
  ['11T23:00', '12T06:00'],
  ['13T13:00', '15T06:00'],
  ['15T22:00', '17T18:00'],
] as const)('the next open time after %s is %s', ([time, expected]) => {
  expect(getNextOpenTime(AVAILABILITY, createTime(time))).toEqual(createTime(expected));
});

test.for([
  ['12T07:35', ['12T07:15', '12T08:00']],
  ['12T06:00', ['12T06:15']],
] as const)('the nearest free times to %s are %s', ([time, expected]) => {
  const refusal = findPickupTimeRefusal(AVAILABILITY, createTime(time), NOW);

  expect(listNearestFreeTimes(refusal?.details ?? {})).toEqual(expected.map(createTime));
});

describe('findFirstBookableTime', () => {
  test('skips each time that is closed or full', () => {
    expect(findFirstBookableTime(AVAILABILITY, createTime('11T21:50'), NOW)).toEqual(createTime('12T06:15'));
  });

  test('returns null when a closure covers the booking window', () => {
    const closures = [
      { id: '', startsAt: '2027-01-01T00:00:00Z', endsAt: '2027-03-01T00:00:00Z', message: 'Vacation' },
    ];

    expect(findFirstBookableTime({ ...AVAILABILITY, closures }, NOW, NOW)).toBeNull();
  });
});

test.for([
  ['12T06:00', 'Opens at 6:00 am'],
  ['13T06:00', 'Opens Wed 13 Jan, 6:00 am'],
] as const)('formats an opening at %s as "%s"', ([time, expected]) => {
  expect(formatOpeningTime(createTime(time), NOW)).toBe(expected);
});

describe('a service hours rule', () => {
  test.for([
    'Sat-Mon 06:00-00:00',
    ' saturday – MONDAY  6:00 — 24:00 ',
    'Sat, Sun, Mon: 6am to 12 am',
    'Sat-Sun,Mon 6.00-12:00AM',
  ])('is parsed from "%s"', (rule) => {
    const expected = [6, 7, 1].map((weekday) => ({ weekday, opensAt: '06:00', closesAt: '00:00' }));

    expect(serviceHoursRulesSchema.parse([rule])).toEqual(expected);
  });

  test.for(['', 'Mon', '06:00-22:00', 'Mon 6-10', 'Mon 06:00-25:00', 'T 06:00-22:00', 'Mon 13pm-2am'])(
    'is refused as "%s"',
    (rule) => {
      expect(() => serviceHoursRulesSchema.parse([rule])).toThrow('must be days and times');
    },
  );
});

describe('describeServiceHours', () => {
  function describeRules(...rules: string[]) {
    return describeServiceHours(serviceHoursRulesSchema.parse(rules));
  }

  test('describes a campus without rules as always open', () => {
    expect(describeRules()).toEqual([{ days: 'Every day', times: 'Open 24 hours' }]);
  });

  test.for([
    ['Daily 06:00-22:00', 'Every day', '6:00 am – 10:00 pm'],
    ['Mon-Fri 00:00-24:00', 'Monday to Friday', 'Open 24 hours'],
    ['Sat,Sun 18:30-02:00', 'Saturday and Sunday', '6:30 pm – 2:00 am'],
    ['Mon,Wed,Fri 06:00-12:00', 'Monday, Wednesday, Friday', '6:00 am – 12:00 pm'],
  ])('describes %s', ([rule, days, times]) => {
    expect(describeRules(rule)).toEqual([{ days, times }]);
  });

  test('lists the periods of one day in time order', () => {
    expect(describeRules('Mon 16:00-20:00', 'Mon 06:00-10:00')).toEqual([
      { days: 'Monday', times: '6:00 am – 10:00 am, 4:00 pm – 8:00 pm' },
    ]);
  });

  test('orders entries by their first weekday', () => {
    const entries = describeRules('Sun 05:00-12:00', 'Mon-Sat 06:00-22:00');

    expect(entries.map(({ days }) => days)).toEqual(['Monday to Saturday', 'Sunday']);
  });
});
