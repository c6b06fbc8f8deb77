import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar, type TabDefinition } from './tab-bar';
import { useIsWideLayout } from './use-is-wide-layout';

export function TabNavigator({ tabs }: { tabs: readonly TabDefinition[] }): ReactElement {
  const isRail = useIsWideLayout();
  const insets = useSafeAreaInsets();
  // The bar covers one edge of the safe area, so its screens must not pad that edge again.
  const screenInsets = useMemo(() => (isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 }), [insets, isRail]);

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} insets={insets} tabs={tabs} isRail={isRail} />}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name} options={{ title: tab.label }} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
