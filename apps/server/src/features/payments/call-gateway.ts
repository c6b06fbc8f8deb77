import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AppContext } from '../../context.ts';
import { PaymentGatewayError, type PaymentGateway } from './payment-gateway.ts';

/** Call before storing a payment or a transfer that the gateway would have to carry out. */
export function assertMobileMoneyAvailable({ paymentGateway }: AppContext): void {
  if (!paymentGateway) throw new ApiError('MOBILE_MONEY_UNAVAILABLE', 'PAYSTACK_SECRET_KEY is not set');
}

/** Returns null when the outcome is unknown. The attempt then stays pending until a verification settles it. */
export async function callGateway<Result>(
  context: AppContext,
  operation: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result | null> {
  if (!context.paymentGateway) return null;

  try {
    return await operation(context.paymentGateway);
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    context.logger.warn({ err: error }, 'payment gateway call failed');
    return null;
  }
}
