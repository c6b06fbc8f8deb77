export { NotFoundScreen as default } from '@campus-ride/client/navigation/not-found-screen';
