import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SosView } from './sos-view';
import { CONTACT_STATUS_LABELS, STAFF_STATUS_LABELS, type StatusLabel } from './status-labels';

function listRows({ event, contactStatus, safeStatus, staff }: SosView): (StatusLabel & { title: string })[] {
  const contactName = event.contact?.name ?? 'Your trusted contact';
  const rows = [
    contactStatus && { title: contactName, ...CONTACT_STATUS_LABELS[contactStatus] },
    safeStatus && { title: `“I’m safe” to ${contactName}`, ...CONTACT_STATUS_LABELS[safeStatus] },
    { title: staff.name ? `Campus staff: ${staff.name}` : 'Campus staff', ...STAFF_STATUS_LABELS[staff.status] },
  ];
  return rows.filter((row) => row !== null);
}

/** Who has been reached. */
export function SosRecipients({ view }: { view: SosView }): ReactElement {
  const rows = listRows(view);

  return (
    <View aria-live="polite">
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          Who knows
        </Text>
        <Text variant="caption" color="textSecondary">
          {view.event.isLogged ? 'Alert logged' : 'Alert saved on this device'}
        </Text>
      </View>
      {rows.map(({ title, label, icon, tone }, index) => (
        <ListRow
          key={index}
          icon={icon}
          iconTone={tone}
          title={title}
          subtitle={label}
          hasDivider={index < rows.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
