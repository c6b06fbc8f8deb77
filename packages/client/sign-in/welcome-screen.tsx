import { Button } from '@campus-ride/ui/components/button';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { Text } from '@campus-ride/ui/components/text';
import { WelcomeIllustration } from '@campus-ride/ui/illustrations/welcome-illustration';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStepPath } from './sign-in-progress';

// Leaves room for the text on a short or a wide screen.
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.42;

export interface WelcomeContent {
  appName: string;
  headline: string;
  benefits: { icon: LucideIcon; title: string; subtitle: string }[];
}

export function WelcomeScreen({ appName, headline, benefits }: WelcomeContent): ReactElement {
  const maxWidth = useWindowDimensions().height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT;

  return (
    <Screen footer={<Button label="Continue with email" onPress={() => router.push(getStepPath('email'))} />}>
      <View style={[styles.illustration, { maxWidth }]}>
        <WelcomeIllustration />
      </View>
      <View style={styles.heading}>
        <Text variant="label" color="primary">
          {appName}
        </Text>
        <Text role="heading" variant="title">
          {headline}
        </Text>
      </View>
      <View>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} iconTone="primary" {...benefit} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, width: '100%', alignSelf: 'center', justifyContent: 'center' },
  heading: { gap: spacing.xs },
});
