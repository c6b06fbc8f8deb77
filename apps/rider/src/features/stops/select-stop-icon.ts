import type { Stop, StopCategory } from '@campus-ride/domain/campuses/schemas';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cross from 'lucide-react-native/icons/cross';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

const CATEGORY_ICONS: Record<StopCategory, LucideIcon> = {
  residence: House,
  academic: GraduationCap,
  service: Signpost,
  other: MapPin,
};

const NAME_ICONS = [
  { pattern: /\blibrary\b/i, icon: BookOpen },
  { pattern: /\b(hospital|clinic|medical)\b/i, icon: Cross },
  { pattern: /\b(sciences|chemistry|physics)\b/i, icon: FlaskConical },
  { pattern: /\b(market|mall)\b/i, icon: ShoppingBag },
  { pattern: /\b(caf[eé]|canteen)/i, icon: Utensils },
  { pattern: /\b(gardens?|farm|field)\b/i, icon: Trees },
];

/** The name takes precedence because it is more specific than the category, which a campus import may omit. */
export function selectStopIcon({ name, category }: Stop): LucideIcon {
  return NAME_ICONS.find(({ pattern }) => pattern.test(name))?.icon ?? CATEGORY_ICONS[category];
}
