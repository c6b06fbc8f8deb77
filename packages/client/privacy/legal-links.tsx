import { ACCOUNT_DELETION_PAGE_PATH, PRIVACY_PAGE_PATH, TERMS_PAGE_PATH } from '@campus-ride/domain/privacy/page-paths';
import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { Text } from '@campus-ride/ui/components/text/text';
import { maxCompactFontScale, size, spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../runtime/app-runtime-context';

const LINKS = [
  { label: 'Terms', path: TERMS_PAGE_PATH },
  { label: 'Privacy', path: PRIVACY_PAGE_PATH },
  { label: 'Account deletion', path: ACCOUNT_DELETION_PAGE_PATH },
];

export function LegalLinks(): ReactElement {
  const { apiUrl } = useAppRuntime();
  const showToast = useToast();

  function openPage(url: string): void {
    Linking.openURL(url).catch(() => showToast(`Open ${url} in a browser`));
  }

  return (
    <View style={styles.row}>
      {LINKS.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          accessibilityLabel={label}
          onPress={() => openPage(apiUrl + path)}
          style={styles.link}
        >
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxCompactFontScale}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: size.minTouchTarget, paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
