import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveRegion } from '../../feedback/live-region';
import { StateIllustration, type IllustrationName } from '../../illustrations/state-illustration';
import { spacing } from '../../theme/tokens';
import { Button } from '../buttons/button';
import { Text } from '../text/text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <StateIllustration name={illustration} />
      <LiveRegion announcement={title} style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </LiveRegion>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  text: { gap: spacing.sm, maxWidth: 300 },
  action: { minWidth: 200, maxWidth: '100%' },
});
