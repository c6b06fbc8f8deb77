import { isAlertOpen } from '@campus-ride/domain/sos/alert-rules';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { openAlertComposer } from './alert-actions';
import { AlertDetailsCard } from './alert-details-card';
import { AlertTimeline } from './alert-timeline';
import type { AlertStatus, AlertView } from './alert-view';
import { CallEmergencyButton } from './call-emergency-button';
import { describeAlert } from './describe-alert';
import { MarkSafeButton } from './mark-safe-button';
import { useSosContext } from './use-sos-context';

const COMPOSER_STATUSES = new Set<AlertStatus>(['unconfirmed', 'failed', 'composerOpened']);

export function AlertScreen({ view, now }: { view: AlertView; now: Date }): ReactElement {
  const sosContext = useSosContext();
  const showToast = useToast();
  const { alert } = view;
  const { isMarkedSafe, triggeredAt, bookingId } = alert.report;
  const isOpen = isAlertOpen(alert.report, now);
  const contactName = view.contactSms?.contactName ?? sosContext.contact?.name ?? 'your contact';
  const hasExpired = !isAlertOpen({ triggeredAt, isMarkedSafe: false }, now);
  const headline = hasExpired
    ? { title: 'This alert has ended', subtitle: formatDayAndTime(triggeredAt, now) }
    : describeAlert(view, contactName);

  async function openComposer(): Promise<void> {
    if (!(await openAlertComposer(sosContext, alert))) showToast('This device can’t send texts');
  }

  const openAlertFooter = (
    <>
      <CallEmergencyButton />
      <ButtonRow>
        <MarkSafeButton alert={alert} contactName={contactName} />
        {sosContext.contact && COMPOSER_STATUSES.has(view.status) ? (
          <Button
            label="Messages"
            accessibilityLabel="Open Messages"
            icon={MessageSquare}
            variant="secondary"
            onPress={() => void openComposer()}
          />
        ) : (
          <Button label={bookingId ? 'Back to ride' : 'Back'} variant="secondary" onPress={navigateBack} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title="SOS"
      navigation="close"
      footer={isOpen ? openAlertFooter : <Button label="Done" onPress={navigateBack} />}
    >
      <AlertIcon isMarkedSafe={isMarkedSafe} />
      <Headline variant="title" {...headline} />
      <AlertTimeline view={view} />
      <AlertDetailsCard alert={alert} isOpen={isOpen} />
    </Screen>
  );
}

/** Omitted on a small phone, where it would push the location out of view. */
function AlertIcon({ isMarkedSafe }: { isMarkedSafe: boolean }): ReactElement | null {
  if (useLayout().isNarrow) return null;
  if (isMarkedSafe) return <IconCircle icon={ShieldCheck} tone="primary" size="large" />;
  return <IconCircle icon={ShieldAlert} tone="danger" size="large" />;
}
