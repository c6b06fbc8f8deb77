import type { Stop, StopCategory } from '@campus-ride/domain/campuses/schemas';
import { createStopLocation, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { createPinLocation } from '@campus-ride/domain/pins/pin-location';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { selectStopIcon } from './select-stop-icon';

const CATEGORY_DESCRIPTIONS: Record<StopCategory, string> = {
  residence: 'Residence',
  academic: 'Academic building',
  service: 'Campus stop',
  other: 'Campus stop',
};

export interface LocationOption {
  /** The id of the stop or the pin. */
  id: string;
  name: string;
  aliases?: string[];
  description: string;
  icon: LucideIcon;
  location: TripLocation;
}

export function createStopOption(stop: Stop): LocationOption {
  return {
    id: stop.id,
    name: stop.name,
    aliases: stop.aliases,
    description: stop.roadName ?? CATEGORY_DESCRIPTIONS[stop.category],
    icon: selectStopIcon(stop),
    location: createStopLocation(stop),
  };
}

export function createPinOption(pin: Pin): LocationOption {
  return { id: pin.id, name: pin.label, description: 'Your pin', icon: Lock, location: createPinLocation(pin) };
}
