import type { Campus } from '@campus-ride/domain/campuses/schemas';
import {
  MAX_OFF_CAMPUS_SEAT_COUNT,
  staffBookingRequestSchema,
  type StaffTrip,
} from '@campus-ride/domain/console/staff-bookings';
import { reasonSchema } from '@campus-ride/domain/corrections/schemas';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { parseCoordinates } from '@campus-ride/domain/geometry/parse-coordinates';
import { nameSchema } from '@campus-ride/domain/text/text-schema';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { convertToTimestamp, validateDateTime } from '../../components/date-time-field';
import { validateName, validatePhone, validateWith } from '../../components/field-rules';

export interface BookingValues {
  phone: string;
  name: string;
  isAccountIgnored: boolean;
  pickupKind: StaffTrip['pickup']['kind'];
  pickupStopId: string | null;
  pickupName: string;
  pickupCoordinates: string;
  dropOffStopId: string | null;
  /** An empty number field holds a string. */
  seatCount: number | string;
  isOwnCar: boolean;
  timing: 'now' | 'scheduled';
  /** The value of a `datetime-local` field. */
  pickupTime: string;
  reason: string;
}

export type BookingForm = UseFormReturnType<BookingValues>;

const INITIAL_VALUES: BookingValues = {
  phone: '',
  name: '',
  isAccountIgnored: false,
  pickupKind: 'stop',
  pickupStopId: null,
  pickupName: '',
  pickupCoordinates: '',
  dropOffStopId: null,
  seatCount: 1,
  isOwnCar: false,
  timing: 'now',
  pickupTime: '',
  reason: 'Asked by phone',
};

export function getSeatRange(
  { offCampus }: Campus,
  pickupKind: BookingValues['pickupKind'],
): { min: number; max: number } {
  return pickupKind === 'stop'
    ? { min: 1, max: MAX_SEAT_COUNT }
    : { min: offCampus.minSeatCount, max: MAX_OFF_CAMPUS_SEAT_COUNT };
}

export function useBookingForm(campus: Campus): BookingForm {
  const validatePickupName = validateWith(nameSchema, 'Name the pickup for the driver.');

  return useForm<BookingValues>({
    initialValues: INITIAL_VALUES,
    validate: {
      phone: validatePhone,
      name: validateName,
      pickupStopId: (stopId, { pickupKind }) => pickupKind === 'stop' && !stopId && 'Choose a stop.',
      pickupName: (name, { pickupKind }) => pickupKind === 'offCampus' && validatePickupName(name),
      pickupCoordinates: (text, { pickupKind }) =>
        pickupKind === 'offCampus' &&
        !parseCoordinates(text) &&
        'Click the map, or enter a point such as 5.6508, -0.1869.',
      dropOffStopId: (stopId) => !stopId && 'Choose a stop.',
      seatCount: (seatCount, { pickupKind }) => {
        const { min, max } = getSeatRange(campus, pickupKind);
        return (Number(seatCount) < min || Number(seatCount) > max) && `Enter ${min} to ${max} seats.`;
      },
      pickupTime: (time, { timing }) => timing === 'scheduled' && validateDateTime(time),
      reason: validateWith(reasonSchema, 'Say how they asked.'),
    },
  });
}

/** Returns null until `values` describe a whole trip. */
export function buildTrip(values: BookingValues): StaffTrip | null {
  const { data: trip = null } = staffBookingRequestSchema.shape.trip.safeParse({
    pickup: {
      kind: values.pickupKind,
      stopId: values.pickupStopId,
      name: values.pickupName,
      ...parseCoordinates(values.pickupCoordinates),
    },
    dropOffStopId: values.dropOffStopId,
    seatCount: Number(values.seatCount),
    isShared: !values.isOwnCar,
    scheduledFor: values.timing === 'now' ? null : convertToTimestamp(values.pickupTime),
  });
  return trip;
}
