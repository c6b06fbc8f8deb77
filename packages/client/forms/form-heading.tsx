import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FormHeadingProps {
  /** For a screen with no navigation bar. */
  icon?: LucideIcon;
  title: string;
  children: ReactNode;
}

export function FormHeading({ icon, title, children }: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone="primary" size="large" />
        </View>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  icon: { marginTop: spacing.section, marginBottom: spacing.md },
});
