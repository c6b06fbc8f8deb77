import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { Touchable } from '../buttons/touchable';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    marginVertical: -spacing.md,
  },
});
