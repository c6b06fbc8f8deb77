export { PayoutNumberCodeScreen as default } from '../../features/payouts/payout-number-code-screen';
