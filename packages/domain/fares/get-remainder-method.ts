import type { PaymentChoice, RemainderMethod } from './schemas.ts';

/** The method that pays whatever no pass covers. */
export function getRemainderMethod({ paymentMethod, remainderMethod }: PaymentChoice): RemainderMethod {
  return paymentMethod === 'pass' ? remainderMethod : paymentMethod;
}
