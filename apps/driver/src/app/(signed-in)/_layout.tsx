export { ErrorScreen as ErrorBoundary } from '@campus-ride/client/navigation/error-screen';
export { SignedInLayout as default } from '../../features/navigation/signed-in-layout';
