import { Button } from '@campus-ride/ui/components/button';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { Text } from '@campus-ride/ui/components/text';
import { BrandMark } from '@campus-ride/ui/illustrations/brand-mark';
import { WelcomeIllustration } from '@campus-ride/ui/illustrations/welcome-illustration';
import { HeroLayout } from '@campus-ride/ui/layout/hero-layout';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useIsWideLayout } from '@campus-ride/ui/theme/use-is-wide-layout';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStepPath } from './sign-in-progress';

// Leaves room for the text on a short screen.
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.42;

export interface WelcomeContent {
  appName: string;
  headline: string;
  benefits: { icon: LucideIcon; title: string; subtitle: string }[];
}

export function WelcomeScreen({ appName, headline, benefits }: WelcomeContent): ReactElement {
  const maxWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;
  const isWide = useIsWideLayout();

  const screen = (
    <Screen footer={<Button label="Continue with email" onPress={() => router.push(getStepPath('email'))} />}>
      <View style={styles.brand}>
        <BrandMark />
        <Text variant="subheading" style={styles.appName}>
          {appName}
        </Text>
      </View>
      {!isWide && (
        <View style={[styles.illustration, { maxWidth }]}>
          <WelcomeIllustration />
        </View>
      )}
      <Text role="heading" variant="title">
        {headline}
      </Text>
      <View>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} iconTone="primary" {...benefit} />
        ))}
      </View>
    </Screen>
  );
  return isWide ? <HeroLayout illustration={<WelcomeIllustration />}>{screen}</HeroLayout> : screen;
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  appName: { flex: 1 },
  illustration: { flexGrow: 1, width: '100%', alignSelf: 'center', justifyContent: 'center' },
});
