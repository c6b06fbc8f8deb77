export { TopUpScreen as default } from '../../features/wallet/top-up-screen';
