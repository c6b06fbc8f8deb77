export { TrustedContactScreen as default } from '@campus-ride/client/sos/trusted-contact-screen';
