import { router } from 'expo-router';
import { useCreatePaymentMutation, useOpenPaymentPageMutation, type CheckoutItem } from './queries';

interface Checkout {
  isStarting: boolean;
  error: Error | null;
  /** Replaces the current screen with the payment's status, and opens the payment page over it. */
  startCheckout: (item: CheckoutItem, onError?: () => void) => void;
}

export function useCheckout(): Checkout {
  const createMutation = useCreatePaymentMutation();
  const openPageMutation = useOpenPaymentPageMutation();

  function startCheckout(item: CheckoutItem, onError?: () => void): void {
    createMutation.mutate(item, {
      onError,
      onSuccess: (payment) => {
        router.replace(`/checkout/${payment.id}`);
        openPageMutation.mutate(payment);
      },
    });
  }
  return { isStarting: createMutation.isPending, error: createMutation.error, startCheckout };
}
