export { ErrorScreen as ErrorBoundary } from '@campus-ride/client/navigation/error-screen';
export { DriverSignInScreen as default } from '../../features/auth/driver-sign-in-screen';
