import {
  campusConfigSchema,
  passDayCountSchema,
  passRideCountSchema,
  type CampusConfig,
  type ConfigEdit,
  type ConfigFares,
  type ConfigPassProduct,
} from '@campus-ride/domain/campus-config/schemas';
import type { FareBand } from '@campus-ride/domain/campuses/schemas';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import { useForm, type FormRulesRecord, type UseFormReturnType } from '@mantine/form';
import { formatAmountInput } from '../../components/format-numbers';
import { parseNumber, parsePrice, validateNumberWith, validatePrice } from './number-fields';

type BandValues = Record<keyof ConfigFares | 'passSeat', string>;

export interface ProductValues extends Pick<ConfigPassProduct, 'slug' | 'kind'> {
  /** Rides for a bundle, and days for a pass. */
  count: string;
  price: string;
}

interface FareValues extends Record<FareBand, BandValues> {
  shortMaxKm: string;
  maxDetourMin: string;
  advanceDiscountHours: string;
  commissionPercent: string;
  offCampusSeatPrice: string;
  offCampusMinSeatCount: string;
  products: ProductValues[];
}

export type FareForm = UseFormReturnType<FareValues>;

const { shape } = campusConfigSchema;
const COUNT_SCHEMAS = { bundle: passRideCountSchema, pass: passDayCountSchema };

function buildBandValues(config: CampusConfig, band: FareBand): BandValues {
  const { sharedSolo, discounted, sharedParty2to3, ownCar } = config.faresPesewas[band];
  const passSeatPesewas = config.passSeatEarningsPesewas[band];
  return {
    sharedSolo: formatAmountInput(sharedSolo),
    discounted: formatAmountInput(discounted),
    sharedParty2to3: formatAmountInput(sharedParty2to3),
    ownCar: formatAmountInput(ownCar),
    passSeat: passSeatPesewas ? formatAmountInput(passSeatPesewas) : '',
  };
}

function buildBandRules(band: FareBand): FormRulesRecord<BandValues, FareValues> {
  return {
    sharedSolo: validatePrice,
    discounted: (text, values) =>
      parsePrice(text) > parsePrice(values[band].sharedSolo)
        ? 'This can’t be above one shared seat.'
        : validatePrice(text),
    sharedParty2to3: validatePrice,
    ownCar: validatePrice,
    passSeat: (text) => (text.trim() ? validatePrice(text) : null),
  };
}

function validateProductCount(text: string, { products }: FareValues, fieldPath: string): string | null {
  const product = products.find((_, index) => fieldPath === `products.${index}.count`);
  const schema = COUNT_SCHEMAS[product?.kind ?? 'bundle'];
  return validateNumberWith(schema, `Enter 1 to ${schema.maxValue}.`)(text);
}

export function useFareForm(config: CampusConfig): FareForm {
  return useForm<FareValues>({
    initialValues: {
      short: buildBandValues(config, 'short'),
      long: buildBandValues(config, 'long'),
      shortMaxKm: String(config.shortMaxKm),
      maxDetourMin: String(config.maxDetourMin),
      advanceDiscountHours: String(config.advanceDiscountHours),
      commissionPercent: String(config.commissionPercent),
      offCampusSeatPrice: formatAmountInput(config.offCampus.seatPricePesewas),
      offCampusMinSeatCount: String(config.offCampus.minSeatCount),
      products: config.passProducts.map((product) => ({
        slug: product.slug,
        kind: product.kind,
        count: String(product.kind === 'bundle' ? product.rideCount : product.dayCount),
        price: formatAmountInput(product.pricePesewas),
      })),
    },
    validate: {
      short: buildBandRules('short'),
      long: buildBandRules('long'),
      shortMaxKm: validateNumberWith(shape.shortMaxKm, 'Enter a distance of up to 100 km.'),
      maxDetourMin: validateNumberWith(shape.maxDetourMin, 'Enter 0 to 120 minutes.'),
      advanceDiscountHours: validateNumberWith(shape.advanceDiscountHours, 'Enter 0 to 336 hours.'),
      commissionPercent: validateNumberWith(shape.commissionPercent, 'Enter 0, or 1 to 100.'),
      offCampusSeatPrice: validatePrice,
      offCampusMinSeatCount: validateNumberWith(shape.offCampus.shape.minSeatCount, 'Enter 1 to 100 seats.'),
      products: { count: validateProductCount, price: validatePrice },
    },
  });
}

function parseBandFares({ sharedSolo, discounted, sharedParty2to3, ownCar }: BandValues): ConfigFares {
  return {
    sharedSolo: parsePrice(sharedSolo),
    discounted: parsePrice(discounted),
    sharedParty2to3: parsePrice(sharedParty2to3),
    ownCar: parsePrice(ownCar),
  };
}

function parseProduct({ slug, kind, count, price }: ProductValues): ConfigPassProduct {
  const pricePesewas = parsePrice(price);
  return kind === 'bundle'
    ? { slug, kind, rideCount: parseNumber(count), pricePesewas }
    : { slug, kind, dayCount: parseNumber(count), pricePesewas };
}

export function buildFareEdit(values: FareValues): ConfigEdit {
  return {
    faresPesewas: { short: parseBandFares(values.short), long: parseBandFares(values.long) },
    passSeatEarningsPesewas: { short: parseCedis(values.short.passSeat), long: parseCedis(values.long.passSeat) },
    shortMaxKm: parseNumber(values.shortMaxKm),
    maxDetourMin: parseNumber(values.maxDetourMin),
    advanceDiscountHours: parseNumber(values.advanceDiscountHours),
    commissionPercent: parseNumber(values.commissionPercent),
    offCampus: {
      seatPricePesewas: parsePrice(values.offCampusSeatPrice),
      minSeatCount: parseNumber(values.offCampusMinSeatCount),
    },
    passProducts: values.products.map(parseProduct),
  };
}
