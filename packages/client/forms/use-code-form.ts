import { timestampSchema } from '@campus-ride/domain/api/endpoint';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { hasErrorCode } from '../errors/classify-error';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import type { StoredValue } from '../storage/local-store';
import { useSecondsUntil } from '../time/use-seconds-until';

const LOCKED_UNTIL_BY_RECIPIENT: StoredValue<Record<string, string>> = {
  key: 'codeLockouts',
  schema: z.record(z.string(), timestampSchema),
  defaultValue: {},
};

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
  const [lockouts, setLockouts] = useStoredValue(LOCKED_UNTIL_BY_RECIPIENT);
  const lockedUntil = lockouts[recipient];
  const lockoutSeconds = useSecondsUntil(lockedUntil === undefined ? null : new Date(lockedUntil));

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(null);
  }

  function handleError(requestError: Error): void {
    playHaptic('error');
    if (hasErrorCode(requestError, 'CODE_LOCKED')) {
      const { retryAfterSeconds = 0 } = requestError.details;
      const unlockTime = addMilliseconds(serverClock.now(), retryAfterSeconds * SECOND_MS);
      setLockouts({ ...lockouts, [recipient]: unlockTime.toISOString() });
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
