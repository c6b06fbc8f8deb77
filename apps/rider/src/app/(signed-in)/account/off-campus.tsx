export { OffCampusScreen as default } from '../../../features/off-campus/off-campus-screen';
