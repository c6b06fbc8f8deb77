export { PinScreen as default } from '../../features/pins/pin-screen';
