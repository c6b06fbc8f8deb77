export { PayoutNumberScreen as default } from '../../features/payouts/payout-number-screen';
