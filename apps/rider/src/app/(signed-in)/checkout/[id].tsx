export { CheckoutScreen as default } from '../../../features/payments/checkout-screen';
