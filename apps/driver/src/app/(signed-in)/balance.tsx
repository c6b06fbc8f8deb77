export { BalanceScreen as default } from '../../features/payouts/balance-screen';
