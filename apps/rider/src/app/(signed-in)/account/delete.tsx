export { DeleteAccountScreen as default } from '@campus-ride/client/account-deletion/delete-account-screen';
