export { ChangePhoneCodeScreen as default } from '../../../features/profile/change-phone-code-screen';
