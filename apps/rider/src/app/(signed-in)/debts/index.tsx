export { DebtsScreen as default } from '../../../features/debts/debts-screen';
