import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { Tone } from '@campus-ride/ui/theme/tones';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { AlertStatus, AlertView } from './alert-view';

interface AlertHeadline {
  title: string;
  subtitle: string;
}

export const STATUS_DESCRIPTIONS: Record<AlertStatus, { label: string; icon: LucideIcon; tone: Tone }> = {
  queued: { label: 'Sending text', icon: Clock, tone: 'neutral' },
  sent: { label: 'Text on its way', icon: Check, tone: 'primary' },
  delivered: { label: 'Text delivered', icon: CheckCheck, tone: 'primary' },
  unconfirmed: { label: 'Text unconfirmed', icon: TriangleAlert, tone: 'warning' },
  failed: { label: 'Text failed', icon: X, tone: 'danger' },
  composerOpened: { label: 'Opened in Messages', icon: MessageSquare, tone: 'warning' },
  unreachable: { label: 'No text yet', icon: X, tone: 'danger' },
};

function describeTextContent({ alert }: AlertView): string {
  if (!alert.details.car) return 'The text has a link to follow where you are.';
  if (!alert.report.position) return 'The text has the car’s details and a link to follow this ride.';
  return 'The text has your location, the car’s details and a link to follow this ride.';
}

export function describeAlert(view: AlertView, contactName: string): AlertHeadline {
  const { report, syncStatus } = view.alert;
  if (report.isMarkedSafe) {
    const subtitle =
      syncStatus === 'failed'
        ? `We’ll let ${contactName} and the operator know when you’re back online.`
        : `We’re letting ${contactName} and the operator know.`;
    return { title: 'You’re marked safe', subtitle };
  }

  const advice = `Text them from your phone, or call ${EMERGENCY_NUMBER}.`;
  switch (view.status) {
    case 'queued':
      return { title: `Texting ${contactName}…`, subtitle: `If you’re in danger now, call ${EMERGENCY_NUMBER}.` };
    case 'sent':
    case 'delivered':
      return { title: `We’ve texted ${contactName}`, subtitle: describeTextContent(view) };
    case 'unconfirmed':
      return {
        title: `${contactName} may not have the text`,
        subtitle: `Their network hasn’t confirmed it. ${advice}`,
      };
    case 'failed':
      return { title: `We couldn’t text ${contactName}`, subtitle: advice };
    case 'composerOpened':
      return {
        title: `Send the text to ${contactName}`,
        subtitle: 'We can’t connect, so we’ve written it for you in Messages. Tap Send there.',
      };
    case 'unreachable':
      return {
        title: `We can’t reach ${contactName} yet`,
        subtitle: `There’s no connection and this device can’t send texts. We’ll keep trying. Call ${EMERGENCY_NUMBER} if you can.`,
      };
  }
}
