export { SafetyScreen as default } from '@campus-ride/client/sos/safety-screen';
