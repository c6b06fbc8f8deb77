import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/touchable';
import { Icon } from '../components/symbols/icon';
import { Text } from '../components/text/text';
import { BrandMark } from '../illustrations/brand-mark';
import { maxCompactFontScale, radius, size, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export interface TabDefinition {
  /** The name of the route file. */
  name: string;
  label: string;
  icon: LucideIcon;
  /** When set, the icon has a dot, which screen readers announce with this text. */
  badgeLabel?: string;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
  isRail: boolean;
}

export function TabBar({ state, emitter, navigateToTab, insets, tabs, isRail }: TabBarProps): ReactElement {
  const { colors } = useTheme();
  const selectedRouteKey = state.routes[state.index]?.key;
  const surfaceStyle = { backgroundColor: colors.background, borderColor: colors.border };
  const layoutStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.xxl, paddingLeft: insets.left + spacing.sm }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  function selectTab(routeKey: string): void {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedRouteKey && !event.defaultPrevented) navigateToTab(routeKey);
  }

  return (
    <View role="navigation" style={[layoutStyle, surfaceStyle]}>
      {isRail && <BrandMark />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route) => {
          const tab = tabs.find(({ name }) => name === route.name);
          if (!tab) return null;
          const isSelected = route.key === selectedRouteKey;
          return (
            <Tab
              key={route.key}
              tab={tab}
              isRail={isRail}
              isSelected={isSelected}
              onPress={() => selectTab(route.key)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface TabProps {
  tab: TabDefinition;
  isRail: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ tab, isRail, isSelected, onPress }: TabProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      accessibilityLabel={[tab.label, tab.badgeLabel].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isRail ? styles.railTab : styles.barTab,
        isRail && isSelected && { backgroundColor: colors.primarySoft },
      ]}
    >
      <View>
        <Icon icon={tab.icon} color={color} size={size.largeIcon} />
        {tab.badgeLabel !== undefined && (
          <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]} />
        )}
      </View>
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={maxCompactFontScale}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  rail: { alignItems: 'center', gap: spacing.xl, paddingRight: spacing.sm, borderRightWidth: 1 },
  railTabs: { gap: spacing.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: -3, right: -5, width: 14, height: 14, borderWidth: 2, borderRadius: radius.pill },
  barTab: { flex: 1, minHeight: size.button },
  railTab: { width: 76, minHeight: 68, borderRadius: radius.control },
});
