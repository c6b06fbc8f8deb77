import { fareBandSchema } from '../campuses/schemas.ts';
import { formatCedis } from '../money/format-cedis.ts';
import { formatPassName } from '../passes/format-pass-name.ts';
import { formatPhoneNumber } from '../phone/phone-number.ts';
import { formatServiceHoursRules } from '../service-calendar/format-service-hours.ts';
import type { CampusConfig, ConfigEdit, ConfigFares } from './schemas.ts';

const NO_VALUE = 'none';

export const FARE_KEYS = ['sharedSolo', 'discounted', 'sharedParty2to3', 'ownCar'] as const;

export const FARE_LABELS: Record<keyof ConfigFares, string> = {
  sharedSolo: 'Shared, one seat',
  discounted: 'Discounted seat',
  sharedParty2to3: 'Shared, 2 or 3 seats',
  ownCar: 'Own car',
};

type Setting = [key: string, label: string, value: string];

export interface ConfigChange {
  /** The setting's path in campus.json. */
  key: string;
  label: string;
  before: string;
  after: string;
}

/** A stored value is in whole metres, seconds or minutes, so its conversion can have many decimals. */
function formatQuantity(value: number, unit: string): string {
  return `${Number(value.toFixed(3))} ${unit}`;
}

function listPriceSettings(config: CampusConfig): Setting[] {
  const bandSettings = fareBandSchema.options.flatMap((band): Setting[] => {
    const passSeatPesewas = config.passSeatEarningsPesewas[band];
    return [
      ...FARE_KEYS.map((key): Setting => [
        `faresPesewas.${band}.${key}`,
        `${FARE_LABELS[key]} (${band} trip)`,
        formatCedis(config.faresPesewas[band][key]),
      ]),
      [
        `passSeatEarningsPesewas.${band}`,
        `Pass seat earnings (${band} trip)`,
        passSeatPesewas ? formatCedis(passSeatPesewas) : 'default',
      ],
    ];
  });

  return [
    ...bandSettings,
    ['offCampus.seatPricePesewas', 'Off-campus seat price', formatCedis(config.offCampus.seatPricePesewas)],
    ['offCampus.minSeatCount', 'Fewest off-campus seats', String(config.offCampus.minSeatCount)],
    ['commissionPercent', 'Commission', `${config.commissionPercent}%`],
    ...config.passProducts.map((product): Setting => [
      `passProducts.${product.slug}`,
      `Product ${product.slug}`,
      `${formatPassName(product)} at ${formatCedis(product.pricePesewas)}`,
    ]),
  ];
}

function listSettings(config: CampusConfig): Setting[] {
  const onCallContacts = config.onCall.map(({ name, phone }) => `${name} (${formatPhoneNumber(phone)})`);

  return [
    ['name', 'Name', config.name],
    ['live', 'Taking bookings', config.live ? 'yes' : 'no'],
    ['serviceHours', 'Hours', formatServiceHoursRules(config.serviceHours).join('; ') || 'always open'],
    ['pickupCapacity', 'Booked pickups each quarter hour', String(config.pickupCapacity ?? 'default')],
    ['shortMaxKm', 'Longest short trip', formatQuantity(config.shortMaxKm, 'km')],
    ['maxDetourMin', 'Longest detour', formatQuantity(config.maxDetourMin, 'min')],
    ['advanceDiscountHours', 'Notice for the discount', formatQuantity(config.advanceDiscountHours, 'h')],
    ['operatorSmsNumber', 'Operator’s number', formatPhoneNumber(config.operatorSmsNumber)],
    ['onCall', 'On-call list', onCallContacts.join(', ') || NO_VALUE],
    ['allowedEmailDomains', 'Email domains', config.allowedEmailDomains.join(', ') || 'any'],
    ...listPriceSettings(config),
  ];
}

export function applyConfigEdit(config: CampusConfig, edit: ConfigEdit): CampusConfig {
  return {
    ...config,
    ...edit,
    passSeatEarningsPesewas: { ...config.passSeatEarningsPesewas, ...edit.passSeatEarningsPesewas },
  };
}

export function listConfigChanges(config: CampusConfig, edit: ConfigEdit): ConfigChange[] {
  const changeByKey = new Map<string, ConfigChange>();
  for (const [key, label, before] of listSettings(config)) {
    changeByKey.set(key, { key, label, before, after: NO_VALUE });
  }
  for (const [key, label, after] of listSettings(applyConfigEdit(config, edit))) {
    changeByKey.set(key, { key, label, before: changeByKey.get(key)?.before ?? NO_VALUE, after });
  }
  return [...changeByKey.values()].filter(({ before, after }) => before !== after);
}

/** Leaves out the settings that equal those of `config`, so that saving cannot undo another admin's edit of them. */
export function selectChangedSettings(config: CampusConfig, edit: ConfigEdit): ConfigEdit {
  return Object.fromEntries(
    Object.entries(edit).filter(([key, value]) => listConfigChanges(config, { [key]: value }).length > 0),
  );
}

/** Fares that are valid, but probably mistyped. */
export function listFareWarnings({ faresPesewas }: ConfigEdit): string[] {
  return Object.entries(faresPesewas ?? {})
    .filter(([, fares]) => fares.sharedSolo > fares.ownCar)
    .map(
      ([band, fares]) =>
        `On a ${band} trip, one shared seat (${formatCedis(fares.sharedSolo)}) costs more than an own car (${formatCedis(fares.ownCar)})`,
    );
}
