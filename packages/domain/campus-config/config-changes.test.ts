import { expect, test } from 'vitest';
import sampleConfig from '../../../dev/sample-campus/campus.json' with { type: 'json' };
import { listConfigChanges, selectChangedSettings } from './config-changes.ts';

const MONDAY = { weekday: 1, opensAt: '06:00', closesAt: '22:00' };
const FRIDAY = { weekday: 5, opensAt: '08:00', closesAt: '02:00' };
const CONFIG = {
  ...sampleConfig,
  serviceHours: [MONDAY, FRIDAY],
  pickupCapacity: null,
  onCall: [],
  allowedEmailDomains: [],
  commissionPercent: 0,
  passSeatEarningsPesewas: {},
};

test('selects only the settings that differ', () => {
  expect(selectChangedSettings(CONFIG, { maxDetourMin: 8, commissionPercent: 15 })).toEqual({ commissionPercent: 15 });
});

test('lists no change for the same hours in another order', () => {
  expect(listConfigChanges(CONFIG, { serviceHours: [FRIDAY, MONDAY] })).toEqual([]);
});

test('lists a removed product', () => {
  expect(listConfigChanges(CONFIG, { passProducts: CONFIG.passProducts.slice(1) })).toMatchObject([
    { key: 'passProducts.bundle-10', before: '10-ride bundle at GH₵65', after: 'none' },
  ]);
});
