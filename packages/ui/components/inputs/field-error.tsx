import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LiveRegion } from '../../feedback/live-region';
import { size, spacing } from '../../theme/tokens';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <LiveRegion role="alert" announcement={message} style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={size.smallIcon} />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
