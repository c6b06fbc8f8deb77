import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme/use-layout';
import { TabBar, type TabDefinition } from './tab-bar';

interface TabNavigatorProps {
  tabs: readonly TabDefinition[];
  /** Hides the bottom bar. The rail of the wide layout stays. */
  isBarHidden?: boolean;
}

export function TabNavigator({ tabs, isBarHidden = false }: TabNavigatorProps): ReactElement {
  const isRail = useLayout().isWide;
  const isBar = !isRail && !isBarHidden;
  const insets = useSafeAreaInsets();
  // The bar or the rail covers one edge of the safe area, so the screens must not pad that edge again.
  const screenInsets = useMemo(
    () => ({ ...insets, left: isRail ? 0 : insets.left, bottom: isBar ? 0 : insets.bottom }),
    [insets, isRail, isBar],
  );

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
        tabBar={(tabBarProps) =>
          (isRail || isBar) && <TabBar {...tabBarProps} insets={insets} tabs={tabs} isRail={isRail} />
        }
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name} options={{ title: tab.label }} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
