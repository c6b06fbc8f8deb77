export { DisputeDebtScreen as default } from '../../../../features/debts/dispute-debt-screen';
