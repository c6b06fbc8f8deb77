import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOOK_AHEAD_HREF } from '../trip-plan/trip-params';

export function WhereToField(): ReactElement {
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <View role="heading" style={styles.fill}>
        <Touchable accessibilityLabel="Where to?" onPress={() => router.navigate('/plan')} style={styles.search}>
          {!isTextLarge && <Icon icon={Search} size={22} strokeWidth={2.25} />}
          <Text variant="heading" style={styles.fill}>
            Where to?
          </Text>
        </Touchable>
      </View>
      <Chip
        icon={isTextLarge ? undefined : Clock}
        label="Later"
        variant="elevated"
        onPress={() => router.navigate(BOOK_AHEAD_HREF)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, borderRadius: radius.card },
  fill: { flex: 1 },
  search: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 64, paddingLeft: spacing.lg },
});
