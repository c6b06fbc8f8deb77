export { ErrorScreen as ErrorBoundary } from '@campus-ride/client/errors/error-screen';
export { DriverSignInScreen as default } from '../../features/auth/driver-sign-in-screen';
