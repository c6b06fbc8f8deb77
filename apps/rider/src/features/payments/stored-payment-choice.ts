import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { paymentChoiceSchema, type PaymentChoice } from '@campus-ride/domain/fares/schemas';

/** The rider's last choice, which is the default for the next booking. */
export const STORED_PAYMENT_CHOICE: StoredValue<PaymentChoice> = {
  key: 'settings.paymentChoice',
  schema: paymentChoiceSchema,
  defaultValue: { paymentMethod: 'cash', remainderMethod: 'cash' },
};
