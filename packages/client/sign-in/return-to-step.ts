import { router } from 'expo-router';
import { getStepPath, type SignInStep } from './sign-in-progress';

/** Pops back to `step`. A resumed sign-in has no history, so there `step` replaces the current screen. */
export function returnToStep(step: SignInStep): void {
  router.dismissTo(getStepPath(step));
}
