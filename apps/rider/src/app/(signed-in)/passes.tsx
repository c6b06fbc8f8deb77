export { PassStoreScreen as default } from '../../features/pass-store/pass-store-screen';
