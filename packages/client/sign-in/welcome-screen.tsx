import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { HeroLayout } from '@campus-ride/ui/layout/hero-layout';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '../privacy/legal-links';
import { getStepPath } from './sign-in-progress';

export interface WelcomeContent {
  appName: string;
  headline: string;
  benefits: { icon: LucideIcon; title: string; subtitle: string }[];
}

export function WelcomeScreen({ appName, headline, benefits }: WelcomeContent): ReactElement {
  const { isNarrow } = useLayout();

  return (
    <HeroLayout
      appName={appName}
      footer={
        <>
          <Button label="Continue with email" onPress={() => router.navigate(getStepPath('email'))} />
          <LegalLinks />
        </>
      }
    >
      <Text role="heading" variant="title">
        {headline}
      </Text>
      {isNarrow ? (
        <Text color="textSecondary">{benefits.map(({ title }) => `${title}.`).join(' ')}</Text>
      ) : (
        <View>
          {benefits.map((benefit) => (
            <ListRow key={benefit.title} iconTone="primary" {...benefit} />
          ))}
        </View>
      )}
    </HeroLayout>
  );
}
