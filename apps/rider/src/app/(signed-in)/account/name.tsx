export { EditNameScreen as default } from '../../../features/profile/edit-name-screen';
