export { DriverHelpScreen as default } from '../../../features/help/driver-help-screen';
