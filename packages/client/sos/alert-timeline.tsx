import { formatTime } from '@campus-ride/domain/time/campus-time';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AlertView } from './alert-view';
import { STATUS_DESCRIPTIONS } from './describe-alert';
import { listTextStatuses } from './list-text-statuses';

export function AlertTimeline({ view }: { view: AlertView }): ReactElement {
  const { alert, contactSms } = view;
  const statuses = listTextStatuses(view);
  const serverTextTime = contactSms && formatTime(contactSms.updatedAt);

  return (
    <View aria-live="polite">
      <ListRow
        icon={Check}
        iconTone="primary"
        title={alert.eventId === null ? 'Alert saved on this device' : 'Alert logged'}
        subtitle={formatTime(alert.report.triggeredAt)}
        hasDivider={statuses.length > 0}
      />
      {statuses.map((status, index) => (
        <ListRow
          key={status}
          icon={STATUS_DESCRIPTIONS[status].icon}
          iconTone={STATUS_DESCRIPTIONS[status].tone}
          title={STATUS_DESCRIPTIONS[status].label}
          subtitle={status === 'composerOpened' ? 'Check there that it went' : serverTextTime}
          hasDivider={index < statuses.length - 1}
        />
      ))}
    </View>
  );
}
