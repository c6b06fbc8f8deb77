export { CheckoutScreen as default } from '../../../features/wallet/checkout-screen';
