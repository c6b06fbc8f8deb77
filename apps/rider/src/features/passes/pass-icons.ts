import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';

export const PASS_ICONS = { bundle: Ticket, pass: CalendarDays };
