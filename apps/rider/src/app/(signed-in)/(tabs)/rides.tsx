export { RidesScreen as default } from '../../../features/rides/rides-screen';
