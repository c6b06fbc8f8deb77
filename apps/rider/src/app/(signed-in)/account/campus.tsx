export { ChangeCampusScreen as default } from '../../../features/campuses/change-campus-screen';
