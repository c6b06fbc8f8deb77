import { ProgressSegments } from '@campus-ride/ui/components/states/progress-segments';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SignInStep } from './sign-in-progress';

const FORM_STEPS: SignInStep[] = ['email', 'email-code', 'phone', 'phone-code'];

export function SignInProgressBar({ step }: { step: SignInStep }): ReactElement {
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  return (
    <View style={styles.bar}>
      <ProgressSegments
        accessibilityLabel={`Step ${stepNumber} of ${FORM_STEPS.length}`}
        segmentCount={FORM_STEPS.length}
        filledCount={stepNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.md },
});
