export { RiderHelpScreen as default } from '../../../features/help/rider-help-screen';
