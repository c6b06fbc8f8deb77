import type { Tone } from '@campus-ride/ui/theme/tones';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import type { ContactStatus, StaffStatus } from './sos-view';

export interface StatusLabel {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const CONTACT_STATUS_LABELS: Record<ContactStatus, StatusLabel> = {
  queued: { label: 'Sending text', icon: Clock, tone: 'neutral' },
  deferred: { label: 'Texting within a minute', icon: Clock, tone: 'warning' },
  retrying: { label: 'Text failed, trying again', icon: TriangleAlert, tone: 'warning' },
  sent: { label: 'Text on its way', icon: Check, tone: 'primary' },
  delivered: { label: 'Text delivered', icon: CheckCheck, tone: 'primary' },
  unconfirmed: { label: 'Text unconfirmed', icon: TriangleAlert, tone: 'warning' },
  failed: { label: 'Text failed', icon: X, tone: 'danger' },
  composerOpened: { label: 'Opened in Messages', icon: MessageSquare, tone: 'warning' },
  unreachable: { label: 'No text yet', icon: X, tone: 'danger' },
};

export const STAFF_STATUS_LABELS: Record<StaffStatus, StatusLabel> = {
  queued: { label: 'Alerting whoever is on call', icon: Clock, tone: 'neutral' },
  retrying: { label: 'Not reached yet, still trying', icon: TriangleAlert, tone: 'warning' },
  sent: { label: 'Texted, no answer yet', icon: Clock, tone: 'neutral' },
  acknowledged: { label: 'Has seen your alert', icon: UserCheck, tone: 'primary' },
  resolved: { label: 'Has closed your alert', icon: UserCheck, tone: 'primary' },
  unreachable: { label: 'Not reached: no connection', icon: X, tone: 'danger' },
};
