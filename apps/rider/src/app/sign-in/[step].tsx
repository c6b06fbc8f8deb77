export { ErrorScreen as ErrorBoundary } from '@campus-ride/client/navigation/error-screen';
export { RiderSignInScreen as default } from '../../features/auth/rider-sign-in-screen';
