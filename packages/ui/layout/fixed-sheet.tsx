import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, screenPadding, shadow, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';
import type { MapSheet } from './map-sheet';

/** A `MapSheet` that cannot be dragged. */
export function FixedSheet({ footer, onHeightChange, children }: ComponentProps<typeof MapSheet>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
      onLayout={(event) => onHeightChange(Math.round(event.nativeEvent.layout.height))}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    maxHeight: '70%',
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: screenPadding, paddingBottom: spacing.md },
});
