import { VERIFICATION_CODE_LENGTH } from '@campus-ride/domain/credentials/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { CodeInput } from '@campus-ride/ui/components/inputs/code-input';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';
import { formatCountdown } from '../time/format-countdown';
import { FormHeading } from './form-heading';
import { ResendCodeChip } from './resend-code-chip';
import { useCodeForm, type CodeFormOptions } from './use-code-form';

const CHANNEL_TEXTS = {
  email: { title: 'Check your email', inputLabel: 'Email code', changeLabel: 'Change email' },
  sms: { title: 'Check your texts', inputLabel: 'Text message code', changeLabel: 'Change number' },
};

interface CodeFormScreenProps extends CodeFormOptions {
  channel: keyof typeof CHANNEL_TEXTS;
  resendAt: string;
  headerAction?: ReactNode;
  progressIndicator?: ReactNode;
  formatError?: (error: Error) => string;
  /** Returns to the screen that asks for the recipient. */
  onBack: () => void;
}

export function CodeFormScreen(props: CodeFormScreenProps): ReactElement {
  const { recipient, resendAt, resendMutation, verifyMutation, formatError = getErrorMessage, onBack } = props;
  const { code, error, lockoutSeconds, changeCode, verifyCode, resendCode } = useCodeForm(props);
  const { title, inputLabel, changeLabel } = CHANNEL_TEXTS[props.channel];
  const isLocked = lockoutSeconds > 0;
  const isUnavailable = isTransientError(error);

  // A complete code submits itself, so the button appears only to show progress or to retry.
  const hasButton = verifyMutation.isPending || (isUnavailable && code.length === VERIFICATION_CODE_LENGTH);
  const buttonLabel = verifyMutation.isPending ? 'Checking code' : 'Retry';
  const button = <Button label={buttonLabel} isLoading={verifyMutation.isPending} onPress={() => verifyCode(code)} />;

  return (
    <Screen navigation="back" onNavigate={onBack} headerAction={props.headerAction} footer={hasButton && button}>
      {props.progressIndicator}
      <FormHeading title={title}>
        Enter the {VERIFICATION_CODE_LENGTH}-digit code we sent to{'\n'}
        <Text variant="label">{recipient}</Text>
      </FormHeading>
      <CodeInput
        accessibilityLabel={inputLabel}
        length={VERIFICATION_CODE_LENGTH}
        value={code}
        error={error && !isUnavailable ? formatError(error) : null}
        isDisabled={isLocked}
        onChange={changeCode}
        onComplete={verifyCode}
      />
      {error && isUnavailable && <Banner tone="danger" title={formatError(error)} />}
      {isLocked && <LockoutBanner remainingSeconds={lockoutSeconds} />}
      <View style={styles.chips}>
        {!isLocked && <ResendCodeChip resendAt={resendAt} isLoading={resendMutation.isPending} onPress={resendCode} />}
        <Chip label={changeLabel} onPress={onBack} />
      </View>
    </Screen>
  );
}

function LockoutBanner({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  // The countdown is not part of `message`, which screen readers announce on every change.
  const countdown = (
    <Text variant="label" color="danger" style={styles.countdown}>
      {formatCountdown(remainingSeconds)}
    </Text>
  );
  return (
    <Banner
      tone="danger"
      icon={Lock}
      title="Too many wrong codes"
      message="Try again when the timer ends."
      trailing={countdown}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  countdown: { fontVariant: ['tabular-nums'] },
});
