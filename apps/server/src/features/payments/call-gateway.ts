import type { AppContext } from '../../context.ts';
import { PaymentGatewayError, type PaymentGateway } from './payment-gateway.ts';

/** Returns null when the outcome is unknown. The attempt then stays pending until a verification settles it. */
export async function callGateway<Result>(
  context: AppContext,
  operation: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation(context.paymentGateway);
  } catch (error) {
    if (!(error instanceof PaymentGatewayError)) throw error;
    context.logger.warn({ err: error }, 'payment gateway call failed');
    return null;
  }
}
