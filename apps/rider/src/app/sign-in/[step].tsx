export { ErrorScreen as ErrorBoundary } from '@campus-ride/client/errors/error-screen';
export { RiderSignInScreen as default } from '../../features/auth/rider-sign-in-screen';
