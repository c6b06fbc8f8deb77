import {
  MAX_ALIAS_COUNT,
  splitAliases,
  stopDetailsSchema,
  type StopDetails,
} from '@campus-ride/domain/campus-config/schemas';
import type { Stop, StopCategory } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { validateWith } from '../../components/field-rules';
import { parseNumber, validateNumberWith } from './number-fields';

/** About 10 cm. */
const DEGREE_DECIMAL_COUNT = 6;

export const CATEGORY_LABELS: Record<StopCategory, string> = {
  residence: 'Residence',
  academic: 'Academic',
  service: 'Service',
  other: 'Other',
};

interface StopValues extends Record<'name' | 'aliases' | 'lat' | 'lng', string> {
  category: StopCategory;
}

export type StopForm = UseFormReturnType<StopValues>;

const { shape } = stopDetailsSchema;
const validateAliases = validateWith(shape.aliases, `Enter up to ${MAX_ALIAS_COUNT} short names.`);

export function formatPosition({ lat, lng }: Coordinates): Pick<StopValues, 'lat' | 'lng'> {
  return { lat: lat.toFixed(DEGREE_DECIMAL_COUNT), lng: lng.toFixed(DEGREE_DECIMAL_COUNT) };
}

export function buildStopValues(stop?: Stop): StopValues {
  if (!stop) return { name: '', aliases: '', category: 'other', lat: '', lng: '' };
  return { name: stop.name, aliases: stop.aliases.join(', '), category: stop.category, ...formatPosition(stop) };
}

export function parseStopValues({ name, category, aliases, lat, lng }: StopValues): StopDetails {
  return { name, category, aliases: splitAliases(aliases), lat: parseNumber(lat), lng: parseNumber(lng) };
}

export function useStopForm(): StopForm {
  return useForm<StopValues>({
    initialValues: buildStopValues(),
    validate: {
      name: validateWith(shape.name, 'Enter the stop’s name.'),
      aliases: (text) => validateAliases(splitAliases(text)),
      lat: validateNumberWith(shape.lat, 'Pick a point on the map.'),
      lng: validateNumberWith(shape.lng, 'Pick a point on the map.'),
    },
  });
}
