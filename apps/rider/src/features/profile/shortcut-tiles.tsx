import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Icon } from '@campus-ride/ui/components/symbols/icon';
import { Text } from '@campus-ride/ui/components/text/text';
import { size, spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

// Below this width, multiplied by the font scale, tiles wrap.
const MIN_TILE_WIDTH = 88;

const SHORTCUTS = [
  { href: '/account/saved-trips', icon: Star, label: 'Saved trips' },
  { href: '/account/saved-pins', icon: MapPin, label: 'Saved pins' },
  { href: '/account/off-campus', icon: Signpost, label: 'Off-campus', accessibilityLabel: 'Off-campus pickups' },
];

export function ShortcutTiles(): ReactElement {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ href, icon, label, accessibilityLabel = label }) => (
        <Touchable
          key={href}
          accessibilityLabel={accessibilityLabel}
          onPress={() => router.navigate(href)}
          style={{ flex: 1, minWidth }}
        >
          <Card variant="filled" style={styles.tile}>
            <Icon icon={icon} size={size.largeIcon} />
            <Text variant="captionStrong" align="center">
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 0 },
});
