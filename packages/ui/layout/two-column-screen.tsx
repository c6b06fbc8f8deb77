import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { screenPadding, size, spacing } from '../theme/tokens';
import { Screen } from './screen';

interface TwoColumnScreenProps {
  title: string;
  left: ReactNode;
  right: ReactNode;
}

/** A tab in a wide window. `left` and `right` scroll and pad themselves, as a list or a `ScrollColumn` does. */
export function TwoColumnScreen({ title, left, right }: TwoColumnScreenProps): ReactElement {
  return (
    <Screen title={title} isScrollable={false} maxWidth={2 * size.contentColumn}>
      <View style={styles.row}>
        <View style={styles.column}>{left}</View>
        <View style={styles.column}>{right}</View>
      </View>
    </Screen>
  );
}

export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  content: { gap: spacing.xl, paddingHorizontal: screenPadding, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
