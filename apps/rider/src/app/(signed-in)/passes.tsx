export { PassStoreScreen as default } from '../../features/passes/pass-store-screen';
