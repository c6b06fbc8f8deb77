import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';

const MIN_BUTTON_WIDTH = 132;

/** Lays buttons side by side at equal widths, and stacks them at a large font scale. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
