import { Center, Paper, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { BrandName, KenteStrip } from '../../components/brand';
import { usePageTitle } from '../../components/page';
import { EmailCodeStep, PhoneCodeStep, type VerifiedEmail } from './code-steps';
import { EmailStep } from './email-step';

function SignInSteps(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  const [verifiedEmail, setVerifiedEmail] = useState<VerifiedEmail | null>(null);

  function restartSignIn(): void {
    setEmail(null);
    setVerifiedEmail(null);
  }

  if (verifiedEmail) return <PhoneCodeStep {...verifiedEmail} onRestart={restartSignIn} />;
  if (email) return <EmailCodeStep email={email} onVerified={setVerifiedEmail} onRestart={restartSignIn} />;
  return <EmailStep onCodeSent={setEmail} />;
}

export function SignInPage(): ReactElement {
  usePageTitle('Sign in');

  return (
    <Stack component="main" mih="100dvh" gap={0} bg="var(--color-brandSurface)">
      <Center flex={1} p="md">
        <Stack w={420} maw="100%" gap="lg" align="center">
          <BrandName />
          <Paper radius="xl" p={{ base: 'lg', sm: 'xl' }} w="100%">
            <SignInSteps />
          </Paper>
          <Text c="var(--color-onBrandSurfaceSecondary)" ta="center">
            For campus staff. What you open and change is recorded.
          </Text>
        </Stack>
      </Center>
      <KenteStrip />
    </Stack>
  );
}
