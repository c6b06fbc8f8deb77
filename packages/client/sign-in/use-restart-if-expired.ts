import { useToast } from '@campus-ride/ui/components/states/toast';
import { hasErrorCode } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';
import { returnToStep } from './return-to-step';

/** Returns an error handler that goes back to the email step once the sign-in token has expired. */
export function useRestartIfExpired(): (error: Error) => void {
  const showToast = useToast();

  return (error) => {
    if (!hasErrorCode(error, 'SIGN_IN_EXPIRED')) return;
    showToast(getErrorMessage(error));
    returnToStep('email');
  };
}
