import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../errors/classify-error';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useSecondsUntil } from '../time/use-seconds-until';

export interface CodeFormOptions {
  /** The email address or phone number, as the user sees it. */
  recipient: string;
  /** Its variable is the recipient. */
  resendMutation: UseMutationResult<unknown, Error, string>;
  /** Its variable is the code. */
  verifyMutation: UseMutationResult<unknown, Error, string>;
  onVerified?: () => void;
}

interface CodeForm {
  code: string;
  /** The latest failure other than a lockout. */
  error: Error | null;
  lockoutSeconds: number;
  changeCode: (code: string) => void;
  verifyCode: (code: string) => void;
  resendCode: () => void;
}

export function useCodeForm({ recipient, resendMutation, verifyMutation, onVerified }: CodeFormOptions): CodeForm {
  const { serverClock } = useAppRuntime();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const [lockedUntil, setLockedUntil] = useState<Date | null>(null);
  const lockoutSeconds = useSecondsUntil(lockedUntil);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(null);
  }

  function handleError(requestError: Error): void {
    playHaptic('error');
    if (hasErrorCode(requestError, 'CODE_LOCKED')) {
      const { retryAfterSeconds = 0 } = requestError.details;
      setLockedUntil(addMilliseconds(serverClock.now(), retryAfterSeconds * SECOND_MS));
      changeCode('');
    } else {
      setError(requestError);
    }
  }

  function verifyCode(completeCode: string): void {
    if (!verifyMutation.isPending) verifyMutation.mutate(completeCode, { onSuccess: onVerified, onError: handleError });
  }

  function handleResent(): void {
    changeCode('');
    showToast('New code sent');
  }

  function resendCode(): void {
    resendMutation.mutate(recipient, { onSuccess: handleResent, onError: handleError });
  }

  return { code, error, lockoutSeconds, changeCode, verifyCode, resendCode };
}
