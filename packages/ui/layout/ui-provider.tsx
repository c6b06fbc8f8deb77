import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from '../components/states/toast';
import { darkColors, lightColors, type Colors } from '../theme/colors';
import { DocumentStyles } from '../theme/document-styles';
import { useTheme } from '../theme/use-theme';
import { GestureRootView } from './gesture-root-view';
import { KeyboardProvider } from './keyboard-views';
import { SafeAreaRoot } from './safe-area-root';
import { TapBlockerProvider } from './tap-blocker';
import { WindowInsetsContext } from './window-insets';

const lightNavigationTheme = createNavigationTheme(DefaultTheme, lightColors);
const darkNavigationTheme = createNavigationTheme(DarkTheme, darkColors);

/** Mounted once in the root layout. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaRoot>
      <ThemedRoot>{children}</ThemedRoot>
    </SafeAreaRoot>
  );
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <GestureRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <DocumentStyles />
          <WindowInsetsContext value={insets}>
            <ToastProvider>
              <TapBlockerProvider>{children}</TapBlockerProvider>
            </ToastProvider>
          </WindowInsetsContext>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureRootView>
  );
}

function createNavigationTheme(baseTheme: Theme, { primary, background, text, border }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, text, border, card: background } };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
