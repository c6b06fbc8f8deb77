export { SosScreen as default } from '@campus-ride/client/sos/sos-screen';
