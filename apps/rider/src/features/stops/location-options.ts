import type { Stop, StopCategory } from '@campus-ride/domain/campuses/schemas';
import { createStopLocation, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { createPinLocation } from '@campus-ride/domain/pins/pin-location';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';

const CATEGORY_STYLES: Record<StopCategory, { icon: LucideIcon; description: string }> = {
  residence: { icon: BedDouble, description: 'Residence' },
  academic: { icon: BookOpen, description: 'Academic building' },
  service: { icon: Signpost, description: 'Campus stop' },
  other: { icon: MapPin, description: 'Campus stop' },
};

export interface LocationOption {
  /** The id of the stop or the pin. */
  id: string;
  name: string;
  description: string;
  icon: LucideIcon;
  location: TripLocation;
}

export function createStopOption(stop: Stop): LocationOption {
  const { icon, description } = CATEGORY_STYLES[stop.category];
  return {
    id: stop.id,
    name: stop.name,
    description: stop.roadName ?? description,
    icon,
    location: createStopLocation(stop),
  };
}

export function createPinOption(pin: Pin): LocationOption {
  return { id: pin.id, name: pin.label, description: 'Your pin', icon: Lock, location: createPinLocation(pin) };
}
